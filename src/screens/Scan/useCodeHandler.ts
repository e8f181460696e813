import type { ScanOutcome } from '@/services/shift/ScanService';

import { useRef, useState } from 'react';

import { useAccount } from '@/hooks/account/contexts';

/** A code that has been out of view for this long counts as shown again. */
const CODE_ABSENCE_MS = 1500;

const VIBRATIONS = {
  duplicate: 'warning',
  logged: 'success',
  unknown: 'error',
  unverified: 'error',
} as const;

interface CodeHandler {
  handleCode: (text: string) => Promise<void>;
  outcome: null | ScanOutcome;
}

/** The camera reports a code on every frame. One that is held in view is handled once. */
export function useCodeHandler(): CodeHandler {
  const { adapters, scans } = useAccount();
  const [outcome, setOutcome] = useState<null | ScanOutcome>(null);
  const lastSeenTimes = useRef(new Map<string, number>());

  async function handleCode(text: string): Promise<void> {
    const lastSeenTime = lastSeenTimes.current.get(text) ?? 0;
    lastSeenTimes.current.set(text, Date.now());
    if (Date.now() - lastSeenTime > CODE_ABSENCE_MS) {
      const newOutcome = await scans.recordScan(text);
      adapters.device.vibrate(VIBRATIONS[newOutcome.kind]);
      setOutcome(newOutcome);
    }
  }

  return { handleCode, outcome };
}
