import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { ShiftService } from '@/services/shift/ShiftService';

import { subscribeToState } from '@/store';
import { selectActiveShift } from '@/store/shift';

import { GpsMonitor } from './GpsMonitor';
import { InterruptionNotifier } from './InterruptionNotifier';
import { PingReporter } from './PingReporter';
import { ShiftExpiryMonitor } from './ShiftExpiryMonitor';

const CHECK_INTERVAL_MS = 5000;

/** Shares the guard's position for exactly as long as a shift is active. */
export class TrackingService implements AccountService {
  private readonly expiry: ShiftExpiryMonitor;
  private readonly gps: GpsMonitor;
  private readonly interruptions: InterruptionNotifier;
  private readonly pings: PingReporter;
  private stopFunctions: (() => void)[] = [];

  constructor(
    private readonly core: AccountCore,
    shifts: ShiftService,
  ) {
    this.expiry = new ShiftExpiryMonitor(core, shifts);
    this.gps = new GpsMonitor(core);
    this.interruptions = new InterruptionNotifier(core, shifts);
    this.pings = new PingReporter(core);
  }

  start(): (() => void)[] {
    const { role, store } = this.core;
    if (role !== 'guard') {
      return [];
    }
    const stopFunctions = [
      ...this.interruptions.start(),
      subscribeToState(
        store,
        (state) => selectActiveShift(state)?.id,
        () => this.restartShiftTasks(),
      ),
      () => this.stopShiftTasks(),
    ];
    this.restartShiftTasks();
    return stopFunctions;
  }

  private restartShiftTasks(): void {
    const { adapters, location, refreshRequests, store } = this.core;
    this.stopShiftTasks();
    const shift = selectActiveShift(store.getState());
    if (!shift) {
      return;
    }
    this.interruptions.withdrawEndedNotification();
    const runChecks = (): void => {
      if (this.expiry.enforceExpiry(shift)) {
        return;
      }
      this.gps.refreshStatus().catch(adapters.crashReports.reportError);
      this.pings.reportIfDue();
    };
    // Fixes drive the checks too, because Android may delay timers while the screen is off.
    const timer = setInterval(runChecks, CHECK_INTERVAL_MS);
    this.stopFunctions = [
      this.expiry.start(),
      this.gps.start(shift),
      this.pings.start(shift),
      location.fixes.subscribe(runChecks),
      refreshRequests.subscribe(runChecks),
      () => clearInterval(timer),
    ];
    runChecks();
  }

  private stopShiftTasks(): void {
    this.stopFunctions.splice(0).forEach((stop) => stop());
  }
}
