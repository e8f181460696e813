import type { ReactElement } from 'react';
import type { Schemas } from '@/data/types';

import { colors } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

import { countResults, RESULT_MARKS } from './roundResults';

/** More marks than this leave too little room for the name on a small phone. */
const MAX_MARK_COUNT = 6;
const MARK_SIZE = 14;
const MIN_MARKS_WIDTH = 64;

/** No wider than the marks need, which leaves the rest of the row to the checkpoint's name. */
export function getRoundMarksWidth(roundCount: number): number {
  const markCount = roundCount <= MAX_MARK_COUNT ? roundCount : 1;
  return Math.max(markCount * MARK_SIZE, MIN_MARKS_WIDTH);
}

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
