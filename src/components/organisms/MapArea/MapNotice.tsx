import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

interface Props {
  icon: LucideIcon;
  message: string;
}

/** Covers the map's area. */
export function MapNotice({ icon: Icon, message }: Props): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.notice]}>
      <Icon color={colors.textSecondary} size={24} />
      <AppText color="textSecondary" isCentered variant="caption">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    gap: spacing.small,
    justifyContent: 'center',
    padding: spacing.medium,
  },
});
