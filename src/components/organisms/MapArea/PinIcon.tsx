import type { ReactElement } from 'react';
import type { MapPin } from '@/adapters/map';

import { StyleSheet, View } from 'react-native';

import { colors, radii, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

interface Props {
  pin: MapPin;
}

/** What a map draws, centered on the pin's position. */
export function PinIcon({ pin: { color, hasHalo, initials } }: Props): ReactElement {
  return (
    <View style={hasHalo && [styles.halo, { backgroundColor: tintColor(color, 0.25) }]}>
      <View style={[initials ? styles.badge : styles.dot, { backgroundColor: colors[color] }]}>
        {Boolean(initials) && (
          <AppText allowFontScaling={false} color="white" variant="label">
            {initials}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderColor: colors.white,
    borderRadius: radii.round,
    borderWidth: 2,
    height: 34,
    justifyContent: 'center',
    width: 34,
  },
  dot: {
    borderColor: colors.background,
    borderRadius: radii.round,
    borderWidth: 2,
    height: 16,
    width: 16,
  },
  halo: { borderRadius: radii.round, padding: 12 },
});
