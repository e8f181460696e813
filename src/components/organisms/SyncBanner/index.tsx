import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useQueueTotal } from '@/hooks/sync';

import { describeSync } from './describeSync';

interface Props {
  /** The result of useIsSendingSlow. */
  isSlow: boolean;
}

export function SyncBanner({ isSlow }: Props): null | ReactElement {
  const navigation = useNavigation();
  const { role } = useAccount();
  const { hasStorageError, isOnline } = useAccountState((state) => state.sync);
  const failedCount = useQueueTotal((queue) => queue.failedCount);
  const isStalled = useQueueTotal((queue) => Number(queue.isStalled)) > 0;
  // Items are counted only when the banner shows, so a routine ping renders nothing.
  const isShown = hasStorageError || !isOnline || isSlow || failedCount > 0;
  const itemCount = useQueueTotal((queue) => (isShown ? queue.itemCount : 0));

  const notice = describeSync({
    failedCount,
    hasStorageError,
    isOnline,
    isSlow,
    isStalled,
    itemCount,
    role,
  });
  if (!notice) {
    return null;
  }
  const canOpenList = role === 'guard' && itemCount > 0;
  return (
    <View style={styles.container}>
      <NoticeBanner
        {...notice}
        onPress={canOpenList ? () => navigation.navigate('UnsentItems') : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.medium },
});
