import type { ReactElement } from 'react';
import type { OpenSos } from '@/store/sos';

import SirenIcon from 'lucide-react-native/icons/siren';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Ripples } from '@/components/atoms/Ripples';
import { useAccountState } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { formatAge, formatStopwatch } from '@/utils/timeFormats';

function describeAlarm(sos: OpenSos, isPaused: boolean, elapsedMs: number): string {
  if (!sos.isRaisedHere) {
    return `Raised on another phone ${formatAge(elapsedMs)}`;
  }
  return isPaused
    ? 'Alarm paused for your call'
    : `Alarm sounding for ${formatStopwatch(elapsedMs)}`;
}

interface Props {
  sos: OpenSos;
}

export function AlarmHeader({ sos }: Props): ReactElement {
  const isPaused = useAccountState((state) => state.sos.isAlarmPaused);
  const elapsedMs = useCurrentTime(1000) - Date.parse(sos.startedAt);
  // On a short screen the emblem gives its room to the delivery status.
  const size = Math.min(132, Math.max(48, (useWindowDimensions().height - 440) * 0.35));
  return (
    <View style={styles.header}>
      <View style={[styles.emblem, { height: size, marginVertical: size * 0.3, width: size }]}>
        <View style={[styles.halo, styles.outerHalo]} />
        <View style={[styles.halo, styles.innerHalo]} />
        <Ripples color="white" />
        <View style={styles.face}>
          <SirenIcon color={colors.danger} size={size * 0.5} />
        </View>
      </View>
      <AppText color="white" isCentered role="heading" variant="display">
        SOS active
      </AppText>
      <AppText color="white" isCentered>
        {describeAlarm(sos, isPaused, elapsedMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignSelf: 'center' },
  face: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderRadius: radii.round,
    flex: 1,
    justifyContent: 'center',
  },
  halo: {
    backgroundColor: tintColor('white', 0.1),
    borderRadius: radii.round,
    inset: 0,
    position: 'absolute',
  },
  header: { gap: spacing.tiny },
  innerHalo: { transform: [{ scale: 1.25 }] },
  outerHalo: { transform: [{ scale: 1.55 }] },
});
