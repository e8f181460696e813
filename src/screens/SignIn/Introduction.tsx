import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { BrandMark } from '@/components/atoms/BrandMark';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';

/** One row in a short window, which keeps an error and Sign in above the SOS bar. */
export function Introduction(): ReactElement {
  const isShortWindow = useIsShortWindow();
  if (isShortWindow) {
    return (
      <View style={styles.row}>
        <BrandMark size={44} />
        <AppText role="heading" variant="title">
          Night Patrol
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <BrandMark />
      <AppText role="heading" style={styles.title} variant="display">
        Night Patrol
      </AppText>
      <AppText color="textSecondary">Sign in to start your night.</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    gap: spacing.tiny,
    justifyContent: 'flex-end',
    paddingBottom: spacing.medium,
    paddingTop: spacing.section,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.medium,
    paddingTop: spacing.large,
  },
  title: { marginTop: spacing.large },
});
