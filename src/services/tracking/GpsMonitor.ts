import type { AccountCore } from '@/services/account/AccountCore';
import type { GuardShift } from '@/store/shift';
import type { GpsStatus } from '@/store/tracking';

import { SIGNED_OUT_BODY } from '@/services/device/ForegroundService';
import { subscribeToState } from '@/store';
import { setGpsStatus } from '@/store/tracking';

const STALE_FIX_AGE_MS = 2 * 60_000;
const WARNING_NOTIFICATION_ID = 'locationWarning';

const WARNING_TITLES = { denied: 'Location is not allowed', off: 'Location is off' };

type LocationAccess = 'available' | 'denied' | 'off';

interface MonitoredShift {
  /** Undefined until the first check has finished. */
  access?: LocationAccess;
  isPermitted: boolean;
  startTime: number;
}

/** The switch goes first: while it is off, iOS reports the permission as missing too. */
function classifyAccess(isEnabled: boolean, isPermitted: boolean): LocationAccess {
  if (!isEnabled) {
    return 'off';
  }
  return isPermitted ? 'available' : 'denied';
}

/** Publishes the GPS status, warns when location is lost, and claims the foreground service. */
export class GpsMonitor {
  /** Undefined off shift. */
  private shift?: MonitoredShift;

  constructor(private readonly core: AccountCore) {}

  /** Returns the function that stops monitoring. */
  start({ startedAt }: GuardShift): () => void {
    const { adapters, foregroundService, store } = this.core;
    const shift = { isPermitted: false, startTime: Date.parse(startedAt) };
    this.shift = shift;
    store.dispatch(setGpsStatus('searching'));
    const unsubscribe = subscribeToState(
      store,
      (state) => state.session.isExpired,
      () => this.updateClaim(shift),
    );
    return () => {
      unsubscribe();
      this.shift = undefined;
      foregroundService.setClaim('shift', null);
      void adapters.notifications.cancelNotification(WARNING_NOTIFICATION_ID);
    };
  }

  async refreshStatus(): Promise<void> {
    const { adapters, store } = this.core;
    const { shift } = this;
    const [isEnabled, isPermitted] = await Promise.all([
      adapters.location.isLocationEnabled(),
      adapters.permissions.isGranted('location'),
    ]);
    if (!shift || shift !== this.shift) {
      return;
    }
    const access = classifyAccess(isEnabled, isPermitted);
    if (access !== shift.access) {
      this.applyAccess(shift, access, isPermitted);
    }
    const status = access === 'available' ? this.computeFixStatus(shift) : access;
    if (status !== store.getState().tracking.gpsStatus) {
      store.dispatch(setGpsStatus(status));
    }
  }

  private applyAccess(shift: MonitoredShift, access: LocationAccess, isPermitted: boolean): void {
    const { adapters, location } = this.core;
    const isAccessRestored = access === 'available' && shift.access !== undefined;
    shift.access = access;
    shift.isPermitted = isPermitted;
    this.updateClaim(shift);
    if (access !== 'available') {
      void adapters.notifications.showNotification({
        body: 'Turn it on, so that your team can find you in an emergency.',
        id: WARNING_NOTIFICATION_ID,
        kind: 'alert',
        title: WARNING_TITLES[access],
      });
    } else if (isAccessRestored) {
      location.restartWatch();
      void adapters.notifications.cancelNotification(WARNING_NOTIFICATION_ID);
    }
  }

  private updateClaim({ access, isPermitted }: MonitoredShift): void {
    if (!access) {
      return;
    }
    const { foregroundService, store } = this.core;
    const body =
      access === 'available'
        ? 'Your location is shared with your admins.'
        : 'Your admins cannot see where you are.';
    foregroundService.setClaim('shift', {
      body: store.getState().session.isExpired ? SIGNED_OUT_BODY : body,
      title: 'On shift',
      // Android crashes an app that claims the location type without the permission.
      usesLocation: isPermitted,
    });
  }

  private computeFixStatus({ startTime }: MonitoredShift): GpsStatus {
    const { clock, location } = this.core;
    const fixTime = location.lastFix?.timestamp ?? 0;
    // A fix is in the future when the clock was corrected backwards after it.
    if (Math.abs(clock.getTime() - fixTime) <= STALE_FIX_AGE_MS) {
      return 'good';
    }
    return fixTime < startTime ? 'searching' : 'stale';
  }
}
