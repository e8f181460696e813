import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';

interface Props {
  action?: { icon?: LucideIcon; label: string; onPress: () => void };
  icon: LucideIcon;
  message: string;
  title: string;
  tone?: Tone;
}

/** An empty, failed or blocked state: what happened and what to do next. */
export function StateMessage({
  action,
  icon,
  message,
  title,
  tone = 'accentText',
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.halo, { backgroundColor: tintColor(tone, 0.06) }]}>
        <IconTile icon={icon} size={80} tone={tone} />
      </View>
      <AppText isCentered role="heading" variant="subtitle">
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'stretch', marginTop: spacing.medium },
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.small,
    justifyContent: 'center',
    paddingVertical: spacing.large,
  },
  halo: { borderRadius: 36, marginBottom: spacing.small, padding: spacing.medium },
  message: { maxWidth: 300 },
});
