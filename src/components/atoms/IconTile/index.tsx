import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { colors, tintColor } from '@/assets/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon: Icon, size = 40, tone = 'accentText' }: Props): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: tintColor(tone), borderRadius: size * 0.3, height: size, width: size },
      ]}
    >
      <Icon color={colors[tone]} size={size * 0.48} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
