import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { ScreenFrame } from '@/components/templates/ScreenFrame';

interface Props {
  /** At the right of the title. */
  accessory?: ReactNode;
  /** A ScrollBody or a RowList. */
  children: ReactNode;
  /** The main action, fixed above the tab bar. */
  footer?: ReactNode;
  overline?: string;
  title: string;
}

export function TabScreen({ accessory, children, footer, overline, title }: Props): ReactElement {
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <View style={styles.titles}>
          {overline !== undefined && (
            <AppText color="textSecondary" numberOfLines={1} variant="caption">
              {overline}
            </AppText>
          )}
          <AppText numberOfLines={2} role="heading" variant="title">
            {title}
          </AppText>
        </View>
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {children}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  accessory: { alignItems: 'center', flexDirection: 'row', gap: spacing.small, maxWidth: '48%' },
  footer: {
    paddingBottom: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: 76,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
  titles: { flex: 1 },
});
