import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { GuardShift } from '@/store/shift';
import type { Round } from '@/utils/rounds';

import { defineCheckpointsQuery } from '@/data/checkpoints';
import { getShiftExpiry } from '@/services/shift/shiftTime';
import { subscribeToState } from '@/store';
import { selectActiveShift } from '@/store/shift';
import { computePatrolProgress } from '@/utils/patrolProgress';
import { filterRoundScans, findRoundAt } from '@/utils/rounds';
import { formatCount } from '@/utils/textFormats';
import { formatDuration } from '@/utils/timeFormats';

const NOTIFICATION_ID = 'roundReminder';
const CHECK_INTERVAL_MS = 10_000;
const MAX_LEAD_TIME_MS = 30 * 60_000;
const LEAD_TIME_FRACTION = 1 / 3;

function getReminderTime({ dueAt, startsAt }: Round): number {
  return dueAt - Math.min((dueAt - startsAt) * LEAD_TIME_FRACTION, MAX_LEAD_TIME_MS);
}

/** Reminds a guard once of each unfinished round before it is due, with or without a network. */
export class RoundReminderService implements AccountService {
  /** The due time of the round whose reminder has been shown and not withdrawn. */
  private remindedDueAt: number | undefined;

  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    const { location, role, store } = this.core;
    if (role !== 'guard') {
      return [];
    }
    // A killed process may have left its reminder.
    this.withdrawReminder();
    const updateReminder = (): void => this.updateReminder();
    const timer = setInterval(updateReminder, CHECK_INTERVAL_MS);
    return [
      // Android may delay timers while the screen is off, but fixes still arrive.
      location.fixes.subscribe(updateReminder),
      subscribeToState(store, selectActiveShift, updateReminder),
      () => clearInterval(timer),
      () => this.withdrawReminder(),
    ];
  }

  private updateReminder(): void {
    const { adapters, clock, store } = this.core;
    const now = clock.getTime();
    const shift = selectActiveShift(store.getState());
    const round = shift && findRoundAt(shift, now);
    const isDueSoon =
      round && now >= getReminderTime(round) && round.dueAt <= getShiftExpiry(shift);
    const body = isDueSoon ? this.describeRemainingStops(shift, round) : undefined;

    if (round && body && this.remindedDueAt !== round.dueAt) {
      this.remindedDueAt = round.dueAt;
      const remainingMs = Math.ceil((round.dueAt - now) / 60_000) * 60_000;
      const title = `Round ${round.number} is due in ${formatDuration(remainingMs)}`;
      void adapters.notifications.showNotification({
        body,
        id: NOTIFICATION_ID,
        kind: 'alert',
        title,
      });
    } else if (!body && this.remindedDueAt !== undefined) {
      this.withdrawReminder();
    }
  }

  /** Undefined when no checkpoint is left. */
  private describeRemainingStops(shift: GuardShift, round: Round): string | undefined {
    const { apiClient, queryClient } = this.core;
    const { queryKey } = defineCheckpointsQuery(apiClient, shift.siteId);
    const { nextStop, scannedCount, stops } = computePatrolProgress(
      queryClient.getQueryData(queryKey) ?? [],
      filterRoundScans(shift.scans, round),
    );
    const remainingText = formatCount(stops.length - scannedCount, 'checkpoint');
    return nextStop && `${remainingText} left. Next: ${nextStop.checkpoint.name}`;
  }

  private withdrawReminder(): void {
    this.remindedDueAt = undefined;
    void this.core.adapters.notifications.cancelNotification(NOTIFICATION_ID);
  }
}
