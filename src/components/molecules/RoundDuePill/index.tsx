import type { ReactElement } from 'react';
import type { Round } from '@/utils/rounds';

import { Pill } from '@/components/atoms/Pill';
import { formatTime } from '@/utils/timeFormats';

interface Props {
  isComplete: boolean;
  round: Round;
  timezone: string | undefined;
}

/** A round's due time is also when the next round starts. */
export function RoundDuePill({ isComplete, round, timezone }: Props): ReactElement {
  const time = formatTime(round.dueAt, timezone);
  return isComplete ? (
    <Pill label={`Next at ${time}`} tone="success" />
  ) : (
    <Pill label={`Due by ${time}`} tone="warning" />
  );
}
