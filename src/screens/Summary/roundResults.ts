import type { Schemas } from '@/data/types';

import CheckIcon from 'lucide-react-native/icons/check';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import MinusIcon from 'lucide-react-native/icons/minus';
import XIcon from 'lucide-react-native/icons/x';

type RoundResult = Schemas['RoundResult'];

export const RESULT_MARKS = {
  missed: { color: 'dangerText', icon: XIcon, label: 'missed' },
  not_required: { color: 'textSecondary', icon: MinusIcon, label: 'not required' },
  pending: { color: 'textSecondary', icon: EllipsisIcon, label: 'not yet' },
  scanned: { color: 'success', icon: CheckIcon, label: 'scanned' },
} as const;

/** `totalCount` leaves out a round that is still open or did not require the checkpoint. */
export function countResults(results: RoundResult[]): { scannedCount: number; totalCount: number } {
  const scannedCount = results.filter((result) => result === 'scanned').length;
  const missedCount = results.filter((result) => result === 'missed').length;
  return { scannedCount, totalCount: scannedCount + missedCount };
}
