import type { AccountCore } from '@/services/account/AccountCore';
import type { ShiftService } from '@/services/shift/ShiftService';
import type { AccountState } from '@/store';
import type { GuardShift } from '@/store/shift';

import { getShiftExpiry } from '@/services/shift/shiftTime';
import { subscribeToState } from '@/store';
import { selectActiveShift } from '@/store/shift';

const ENDED_NOTIFICATION_ID = 'shiftExpired';
const SIGNED_OUT_NOTIFICATION_ID = 'guardSignedOut';

function selectIsSignedOutOnShift(state: AccountState): boolean {
  return state.session.isExpired && selectActiveShift(state) !== null;
}

/** Alerts a guard whose position stops being shared by an imposed end or an expired session. */
export class InterruptionNotifier {
  constructor(
    private readonly core: AccountCore,
    private readonly shifts: ShiftService,
  ) {}

  start(): (() => void)[] {
    const { store } = this.core;
    this.updateSignedOutNotification();
    return [
      subscribeToState(store, selectIsSignedOutOnShift, () => this.updateSignedOutNotification()),
      this.shifts.imposedEnds.subscribe((shift) => this.showEndedNotification(shift)),
      () => this.withdrawEndedNotification(),
      () => this.cancelNotification(SIGNED_OUT_NOTIFICATION_ID),
    ];
  }

  withdrawEndedNotification(): void {
    this.cancelNotification(ENDED_NOTIFICATION_ID);
  }

  private showEndedNotification(shift: GuardShift): void {
    const hasExpired = shift.endedAt && Date.parse(shift.endedAt) >= getShiftExpiry(shift);
    this.showNotification(
      ENDED_NOTIFICATION_ID,
      hasExpired ? 'Your shift ended after 14 hours' : 'Your shift was ended',
      'Your location is no longer shared. Still working? Start a new shift.',
    );
  }

  private updateSignedOutNotification(): void {
    if (selectIsSignedOutOnShift(this.core.store.getState())) {
      this.showNotification(
        SIGNED_OUT_NOTIFICATION_ID,
        'You were signed out',
        'Your location and an SOS cannot reach your admins. Sign in again.',
      );
    } else {
      this.cancelNotification(SIGNED_OUT_NOTIFICATION_ID);
    }
  }

  private cancelNotification(id: string): void {
    void this.core.adapters.notifications.cancelNotification(id);
  }

  private showNotification(id: string, title: string, body: string): void {
    const { notifications } = this.core.adapters;
    void notifications.showNotification({ body, id, kind: 'alert', title });
  }
}
