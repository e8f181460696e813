import type { UseQueryResult } from '@tanstack/react-query';
import type { GuardOnShift } from '@/data/pings';
import type { Site } from '@/data/sites';
import type { GuardShift } from '@/store/shift';
import type { PatrolProgress } from '@/utils/patrolProgress';
import type { Round } from '@/utils/rounds';

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { defineGuardsOnShiftQuery } from '@/data/pings';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useCheckpointsQuery } from '@/hooks/checkpoints';
import { useSitesQuery } from '@/hooks/sites';
import { selectActiveShift } from '@/store/shift';
import { computePatrolProgress } from '@/utils/patrolProgress';
import { filterRoundScans, findRoundAt } from '@/utils/rounds';

const ROUND_REFRESH_INTERVAL_MS = 5000;

export interface CurrentRoundProgress extends PatrolProgress {
  round?: Round;
}

export function useActiveShift(): GuardShift | null {
  return useAccountState(selectActiveShift);
}

/** The active shift's site; off shift, the site that the guard picked, or else their first. */
export function useGuardSite(): Site | undefined {
  const sites = useSitesQuery().data ?? [];
  const activeSiteId = useAccountState((state) => selectActiveShift(state)?.siteId);
  const selectedSiteId = useAccountState((state) => state.shift.selectedSiteId);
  const site = sites.find(({ id }) => id === (activeSiteId ?? selectedSiteId));
  return activeSiteId ? site : (site ?? sites[0]);
}

export function usePatrolProgress(siteId: string, shift: GuardShift | null): PatrolProgress {
  const checkpoints = useCheckpointsQuery(siteId).data;
  const scans = shift?.scans;
  return useMemo(() => computePatrolProgress(checkpoints ?? [], scans ?? []), [checkpoints, scans]);
}

/** The progress of the current round, or of the whole shift if it has no round interval. */
export function useRoundProgress(siteId: string, shift: GuardShift | null): CurrentRoundProgress {
  const checkpoints = useCheckpointsQuery(siteId).data;
  const now = useCurrentTime(ROUND_REFRESH_INTERVAL_MS);
  const roundStart = shift ? findRoundAt(shift, now)?.startsAt : undefined;
  return useMemo(() => {
    const round = shift && roundStart ? findRoundAt(shift, roundStart) : undefined;
    const shiftScans = shift?.scans ?? [];
    const scans = round ? filterRoundScans(shiftScans, round) : shiftScans;
    return { ...computePatrolProgress(checkpoints ?? [], scans), round };
  }, [checkpoints, roundStart, shift]);
}

/** Polls only while its screen is in front. */
export function useGuardsOnShiftQuery(siteId: string | undefined): UseQueryResult<GuardOnShift[]> {
  const query = defineGuardsOnShiftQuery(useAccount().apiClient, siteId);
  return useQuery({ ...query, subscribed: useIsFocused() });
}
