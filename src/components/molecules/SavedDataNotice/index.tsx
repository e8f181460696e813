import type { ReactElement } from 'react';

import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';
import { formatAge } from '@/utils/timeFormats';

interface Props {
  query: { dataUpdatedAt: number; isRefetchError: boolean; refetch: () => unknown };
}

/**
 * Says how old the data on screen is when it could not be refreshed, and retries when pressed.
 * It is a plain line because it often appears under SyncBanner.
 */
export function SavedDataNotice({ query }: Props): null | ReactElement {
  if (!query.isRefetchError) {
    return null;
  }
  return (
    <Touchable hitSlop={spacing.medium} onPress={() => query.refetch()} style={styles.notice}>
      <RotateCwIcon color={colors.warning} size={14} />
      <AppText color="warning" style={styles.text} variant="caption">
        Showing what was saved {formatAge(Date.now() - query.dataUpdatedAt)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'center',
    minHeight: 24,
  },
  text: { flexShrink: 1 },
});
