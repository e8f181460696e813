import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { RoundSosButton } from '@/components/molecules/RoundSosButton';

interface Props {
  explanation: string;
}

/** The SOS button, below a screen that has replaced the guard's tabs. */
export function SosButtonBar({ explanation }: Props): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.medium;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <AppText color="textSecondary" style={styles.explanation} variant="caption">
        {explanation}
      </AppText>
      <RoundSosButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    flexDirection: 'row',
    gap: spacing.large,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
  },
  explanation: { flex: 1 },
});
