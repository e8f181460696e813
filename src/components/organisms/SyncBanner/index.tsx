import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useQueueTotal } from '@/hooks/sync';

import { describeSync } from './describeSync';

/** An item that is sent within this time shows no banner. */
const SLOW_SEND_MS = 4000;

export function SyncBanner(): null | ReactElement {
  const navigation = useNavigation();
  const { role } = useAccount();
  const { hasStorageError, isOnline } = useAccountState((state) => state.sync);
  const failedCount = useQueueTotal((queue) => queue.failedCount);
  const itemCount = useQueueTotal((queue) => queue.itemCount);
  const isStalled = useQueueTotal((queue) => Number(queue.isStalled)) > 0;

  const hasItems = itemCount > 0;
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = hasItems ? setTimeout(() => setIsSlow(true), SLOW_SEND_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasItems]);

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
  const canOpenList = role === 'guard' && hasItems;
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
