import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

interface Props {
  /** Leaves out the space above, which the screen's header already has. */
  isFirst?: boolean;
  subtitle?: string;
  title: string;
  trailing?: ReactNode;
}

/** The heading between two cards of a RowList. */
export function ListHeading({ isFirst, subtitle, title, trailing }: Props): ReactElement {
  return (
    <View style={[styles.heading, isFirst && styles.firstHeading]}>
      <View style={styles.titleRow}>
        <AppText role="heading" style={styles.title} variant="heading">
          {title}
        </AppText>
        {trailing}
      </View>
      {subtitle !== undefined && (
        <AppText color="textSecondary" variant="caption">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  firstHeading: { paddingTop: 0 },
  heading: { gap: 2, paddingBottom: spacing.medium, paddingTop: spacing.section },
  title: { flex: 1 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
});
