import type { AccountCore } from '@/services/account/AccountCore';
import type { ShiftService } from '@/services/shift/ShiftService';
import type { GuardShift } from '@/store/shift';

import { EXPIRY_WARNING_MS, getShiftExpiry } from '@/services/shift/shiftTime';

const ENDED_NOTIFICATION_ID = 'shiftExpired';
const WARNING_NOTIFICATION_ID = 'shiftExpiryWarning';

/** Ends a shift after 14 hours, with or without a network, and warns 15 minutes before. */
export class ShiftExpiryMonitor {
  private hasWarned = false;

  constructor(
    private readonly core: AccountCore,
    private readonly shifts: ShiftService,
  ) {}

  /** Returns the function that withdraws the warning. */
  start(): () => void {
    this.hasWarned = false;
    this.withdrawEndedNotification();
    return () => this.cancelNotification(WARNING_NOTIFICATION_ID);
  }

  withdrawEndedNotification(): void {
    this.cancelNotification(ENDED_NOTIFICATION_ID);
  }

  /** Returns whether it ended the shift. */
  enforceExpiry(shift: GuardShift): boolean {
    const expiry = getShiftExpiry(shift);
    const remainingMs = expiry - this.core.clock.getTime();
    if (remainingMs <= 0) {
      void this.shifts.endShift(new Date(expiry).toISOString());
      this.showNotification(
        ENDED_NOTIFICATION_ID,
        'Your shift ended after 14 hours',
        'Your location is no longer shared. Still working? Start a new shift.',
      );
    } else if (remainingMs <= EXPIRY_WARNING_MS && !this.hasWarned) {
      this.hasWarned = true;
      this.showNotification(
        WARNING_NOTIFICATION_ID,
        `Your shift ends in ${Math.ceil(remainingMs / 60_000)} min`,
        'A shift lasts 14 hours at most. Still working? Start a new one.',
      );
    }
    return remainingMs <= 0;
  }

  private cancelNotification(id: string): void {
    void this.core.adapters.notifications.cancelNotification(id);
  }

  private showNotification(id: string, title: string, body: string): void {
    const { notifications } = this.core.adapters;
    void notifications.showNotification({ body, id, kind: 'alert', title });
  }
}
