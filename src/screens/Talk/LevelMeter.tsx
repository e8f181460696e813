import type { ReactElement } from 'react';

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/assets/theme';
import { useAccount } from '@/hooks/account/contexts';

const BAR_COUNT = 27;
const BAR_WIDTH = 3;
const SILENCE = Array.from({ length: BAR_COUNT }, () => 0);

interface Props {
  height: number;
  /** Undefined while nobody speaks. */
  tone?: 'accentText' | 'success';
}

/** The most recent levels, newest at the right. It subscribes itself, so only it renders again. */
export function LevelMeter({ height, tone }: Props): ReactElement {
  const { talk } = useAccount();
  const [levels, setLevels] = useState(SILENCE);

  useEffect(() => {
    if (!tone) {
      return;
    }
    const unsubscribe = talk.levels.subscribe((level) =>
      setLevels((previousLevels) => [...previousLevels.slice(1), level]),
    );
    return () => {
      unsubscribe();
      setLevels(SILENCE);
    };
  }, [talk, tone]);

  const backgroundColor = colors[tone ?? 'border'];
  return (
    <View aria-hidden style={[styles.meter, { height }]} testID="level-meter">
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor, height: Math.max(BAR_WIDTH, level * height) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round, width: BAR_WIDTH },
  meter: { alignItems: 'center', flexDirection: 'row', gap: BAR_WIDTH },
});
