import { createContext, useContext } from 'react';

import { spacing } from '@/assets/theme';

/** The height at the bottom of a screen that something floats over, such as the home bar. */
export const BottomOverlapContext = createContext(0);

export function useScrollBottomPadding(): number {
  return useContext(BottomOverlapContext) + spacing.large;
}
