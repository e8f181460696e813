import type { AccountCore } from '@/services/account/AccountCore';
import type { ShiftService } from '@/services/shift/ShiftService';
import type { GuardShift } from '@/store/shift';

import { EXPIRY_WARNING_MS, getShiftExpiry } from '@/services/shift/shiftTime';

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
    return () => void this.core.adapters.notifications.cancelNotification(WARNING_NOTIFICATION_ID);
  }

  /** Returns whether it ended the shift. */
  enforceExpiry(shift: GuardShift): boolean {
    const { adapters, clock } = this.core;
    const expiry = getShiftExpiry(shift);
    const remainingMs = expiry - clock.getTime();
    if (remainingMs <= 0) {
      void this.shifts.applyImposedEnd(new Date(expiry).toISOString());
    } else if (remainingMs <= EXPIRY_WARNING_MS && !this.hasWarned) {
      this.hasWarned = true;
      void adapters.notifications.showNotification({
        body: 'A shift lasts 14 hours at most. Still working? Start a new one.',
        id: WARNING_NOTIFICATION_ID,
        kind: 'alert',
        title: `Your shift ends in ${Math.ceil(remainingMs / 60_000)} min`,
      });
    }
    return remainingMs <= 0;
  }
}
