import type { PositionFix } from '@/adapters/location';

import { useState } from 'react';

import { useAccount } from '@/hooks/account/contexts';
import { useGrantedPermission } from '@/hooks/permissions/useGrantedPermission';

const FIX_TIMEOUT_MS = 20_000;

export interface PositionRequest {
  /** Asks for the permission if it is missing, then waits for the next fix. */
  requestPosition: () => Promise<void>;
  status: 'denied' | 'idle' | 'locating' | 'noFix';
}

export function usePositionRequest(onFix: (fix: PositionFix) => void): PositionRequest {
  const { location } = useAccount();
  const permission = useGrantedPermission('location');
  const [status, setStatus] = useState<PositionRequest['status']>('idle');

  async function requestPosition(): Promise<void> {
    if (!(await permission.requestPermission())) {
      setStatus('denied');
      return;
    }
    setStatus('locating');
    const fix = await location.waitForFix(FIX_TIMEOUT_MS);
    setStatus(fix ? 'idle' : 'noFix');
    if (fix) {
      onFix(fix);
    }
  }

  return { requestPosition, status: status === 'denied' && permission.isGranted ? 'idle' : status };
}
