import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';

interface Props {
  action?: { icon?: LucideIcon; label: string; onPress: () => void };
  icon: LucideIcon;
  /** Draws a small card, for a state that shares the screen with other content. */
  isCompact?: boolean;
  message: string;
  title: string;
  tone?: Tone;
}

/**
 * An empty, failed or blocked state: what happened and what to do next.
 * In a short window the icon shrinks, which keeps `action` in view.
 */
export function StateMessage({
  action,
  icon,
  isCompact,
  message,
  title,
  tone = 'accentText',
}: Props): ReactElement {
  const isShortWindow = useIsShortWindow();
  if (isCompact) {
    return (
      <RowGroup>
        <ListRow leading={<IconTile icon={icon} tone={tone} />} subtitle={message} title={title} />
        {action && <Button {...action} variant="link" />}
      </RowGroup>
    );
  }
  return (
    <View style={[styles.container, isShortWindow && styles.shortContainer]}>
      {isShortWindow ? (
        <IconTile icon={icon} size={48} tone={tone} />
      ) : (
        <View style={[styles.halo, { backgroundColor: tintColor(tone, 0.06) }]}>
          <IconTile icon={icon} size={80} tone={tone} />
        </View>
      )}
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
  shortContainer: { paddingVertical: spacing.small },
});
