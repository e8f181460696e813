import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/assets/theme';
import { PlaybackControls } from '@/components/molecules/PlaybackControls';
import { useAdapters } from '@/hooks/account/contexts';
import { usePlayback } from '@/hooks/playback';

interface Props {
  durationS: number;
  label?: string;
  /** Local or remote. Give the player a `key` for each file: it keeps playing when this changes. */
  uri: string;
}

export function AudioPlayer({ durationS, label = 'audio', uri }: Props): ReactElement {
  const { AudioOutput } = useAdapters().mediaPlayback;
  const playback = usePlayback(uri);
  return (
    <View style={styles.card}>
      {playback.outputProps && <AudioOutput {...playback.outputProps} />}
      <PlaybackControls durationS={durationS} label={label} playback={playback} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card },
});
