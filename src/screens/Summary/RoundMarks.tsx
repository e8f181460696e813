import type { ReactElement } from 'react';
import type { Schemas } from '@/data/types';

import { colors } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

import { countResults, RESULT_MARKS } from './roundResults';

/** More marks than this leave too little room for the name on a small phone. */
const MAX_MARK_COUNT = 6;
const MARK_SIZE = 14;
export const ROUND_MARKS_WIDTH = MAX_MARK_COUNT * MARK_SIZE;

interface Props {
  maxFontScale: number;
  results: Schemas['RoundResult'][];
}

/** One mark for each round, or one mark and a count when they do not fit. */
export function RoundMarks({ maxFontScale, results }: Props): ReactElement {
  if (results.length <= MAX_MARK_COUNT) {
    return (
      <>
        {results.map((result, index) => {
          const { color, icon: Icon } = RESULT_MARKS[result];
          return <Icon color={colors[color]} key={index} size={MARK_SIZE} strokeWidth={2.5} />;
        })}
      </>
    );
  }
  const { scannedCount, totalCount } = countResults(results);
  const worstResult = (['missed', 'scanned'] as const).find((result) => results.includes(result));
  const { color, icon: Icon } = RESULT_MARKS[worstResult ?? 'not_required'];
  return (
    <>
      <Icon color={colors[color]} size={MARK_SIZE} strokeWidth={2.5} />
      <AppText color={color} maxFontSizeMultiplier={maxFontScale} variant="captionStrong">
        {` ${scannedCount}/${totalCount}`}
      </AppText>
    </>
  );
}
