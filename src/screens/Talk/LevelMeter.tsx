import type { ReactElement } from 'react';

import { useEffect, useState } from 'react';

import { LevelBars } from '@/components/atoms/LevelBars';
import { useAccount } from '@/hooks/account/contexts';

const BAR_COUNT = 27;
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

  return <LevelBars barWidth={3} color={tone ?? 'border'} height={height} levels={levels} />;
}
