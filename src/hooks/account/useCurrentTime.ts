import { useEffect, useReducer } from 'react';

import { useAccount } from './contexts';

/** The corrected time in Unix milliseconds. The component renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useAccount();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.getTime();
}
