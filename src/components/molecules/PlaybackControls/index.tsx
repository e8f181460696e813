import type { ReactElement } from 'react';
import type { Playback } from '@/hooks/playback';

import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { InlineError } from '@/components/atoms/InlineError';
import { Touchable } from '@/components/atoms/Touchable';
import { formatStopwatch } from '@/utils/timeFormats';

import { SeekBar } from './SeekBar';

interface Props {
  durationS: number;
  /** Completes the names of the controls: "Play audio", "Position in audio". */
  label: string;
  playback: Playback;
}

export function PlaybackControls({ durationS, label, playback }: Props): ReactElement {
  const { errorMessage, isLoading, isPlaying, positionS, seekTo, togglePlayback } = playback;
  const Icon = isPlaying ? PauseIcon : PlayIcon;
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${isPlaying ? 'Pause' : 'Play'} ${label}`}
          onPress={togglePlayback}
          style={styles.button}
        >
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.accentText} />
          ) : (
            <Icon color={colors.accentText} size={20} />
          )}
        </Touchable>
        <SeekBar
          durationS={durationS}
          label={`Position in ${label}`}
          onSeek={seekTo}
          positionS={positionS}
        />
        <AppText color="textSecondary" style={styles.time} variant="caption">
          {`${formatStopwatch(positionS * 1000)} / ${formatStopwatch(Math.round(durationS) * 1000)}`}
        </AppText>
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: tintColor('accentText'),
    borderRadius: radii.input,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  controls: { gap: spacing.small, padding: spacing.small },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.large },
  time: { marginRight: spacing.small },
});
