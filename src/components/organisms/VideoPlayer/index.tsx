import type { ReactElement } from 'react';

import PlayIcon from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { GradientFill } from '@/components/atoms/GradientFill';
import { InlineError } from '@/components/atoms/InlineError';
import { Touchable } from '@/components/atoms/Touchable';
import { PlaybackControls } from '@/components/molecules/PlaybackControls';
import { useAdapters } from '@/hooks/account/contexts';
import { usePlayback } from '@/hooks/playback';
import { formatStopwatch } from '@/utils/timeFormats';

interface Props {
  durationS: number;
  label?: string;
  /** Local or remote. Give the player a `key` for each file: it keeps playing when this changes. */
  uri: string;
}

/** A tile that grows into the picture and its controls when it is played. */
export function VideoPlayer({ durationS, label = 'video', uri }: Props): ReactElement {
  const { VideoOutput } = useAdapters().mediaPlayback;
  const playback = usePlayback(uri);
  const [isPortrait, setIsPortrait] = useState(false);

  if (playback.outputProps) {
    return (
      <View style={styles.card}>
        <View style={[styles.picture, isPortrait && styles.portraitPicture]}>
          <VideoOutput {...playback.outputProps} onLoad={setIsPortrait} />
        </View>
        <PlaybackControls durationS={durationS} label={label} playback={playback} />
      </View>
    );
  }

  return (
    <View style={styles.tileWithError}>
      <Touchable
        aria-label={`Play ${label}`}
        onPress={playback.togglePlayback}
        style={[styles.card, styles.tile]}
      >
        <GradientFill from="border" to="surface" />
        <View style={styles.playBadge}>
          <PlayIcon color={colors.white} size={22} />
        </View>
        <AppText style={styles.duration} variant="label">
          {`Video, ${formatStopwatch(Math.round(durationS) * 1000)}`}
        </AppText>
      </Touchable>
      <InlineError message={playback.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  duration: { bottom: spacing.medium, position: 'absolute', right: spacing.large },
  picture: { aspectRatio: 16 / 9, backgroundColor: colors.black },
  playBadge: {
    alignItems: 'center',
    backgroundColor: tintColor('black', 0.55),
    borderRadius: radii.round,
    height: sizes.primaryButton,
    justifyContent: 'center',
    width: sizes.primaryButton,
  },
  portraitPicture: { aspectRatio: 3 / 4 },
  tile: { alignItems: 'center', height: 132, justifyContent: 'center' },
  tileWithError: { gap: spacing.small },
});
