import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { useNavigation } from '@react-navigation/native';
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line';
import RadioIcon from 'lucide-react-native/icons/radio';
import ZapIcon from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconTile } from '@/components/atoms/IconTile';
import { Touchable } from '@/components/atoms/Touchable';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { useActiveShift, useGuardSite } from '@/hooks/shift';

import { QuickResponseSheet } from './QuickResponseSheet';

interface TileProps {
  icon: LucideIcon;
  isDisabled: boolean;
  label: string;
  onPress: () => void;
  tone: Tone;
}

function ActionTile({ icon, isDisabled, label, onPress, tone }: TileProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isShortWindow && styles.compactTile]}
    >
      <IconTile icon={icon} size={isShortWindow ? 32 : 40} tone={tone} />
      <AppText isCentered maxFontSizeMultiplier={1.2} variant="label">
        {label}
      </AppText>
    </Touchable>
  );
}

interface Props {
  onResponseSent: () => void;
}

export function ActionTiles({ onResponseSent }: Props): ReactElement {
  const navigation = useNavigation();
  const shift = useActiveShift();
  const site = useGuardSite();
  const [isResponding, setIsResponding] = useState(false);

  return (
    <View style={styles.tiles}>
      <ActionTile
        icon={ZapIcon}
        isDisabled={!shift}
        label="Quick response"
        onPress={() => setIsResponding(true)}
        tone="warning"
      />
      <ActionTile
        icon={FilePenLineIcon}
        isDisabled={!site}
        label="Report incident"
        onPress={() => navigation.navigate('IncidentForm', {})}
        tone="accentText"
      />
      <ActionTile
        icon={RadioIcon}
        isDisabled={!site}
        label="Quick talk"
        onPress={() => navigation.navigate('Tabs', { screen: 'Talk' })}
        tone="success"
      />
      <QuickResponseSheet
        isVisible={isResponding}
        onClose={() => setIsResponding(false)}
        onSent={onResponseSent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  compactTile: { gap: spacing.tiny, paddingVertical: spacing.small },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    flex: 1,
    gap: spacing.small,
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.medium,
  },
  tiles: { flexDirection: 'row', gap: spacing.small },
});
