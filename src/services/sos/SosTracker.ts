import type { PositionFix } from '@/adapters/location';
import type { AccountCore, AccountService } from '@/services/account/AccountCore';

import { updateSosPosition } from '@/data/sos';
import { SIGNED_OUT_BODY } from '@/services/device/ForegroundService';
import { subscribeToState } from '@/store';
import { selectIsRaisedHere, selectOpenSos } from '@/store/sos';

/**
 * Keeps the app running and the position current while an SOS raised on this phone is open.
 * Only the newest position matters, so positions are not queued.
 */
export class SosTracker implements AccountService {
  private isActive = false;
  private isSending = false;
  private releaseWatch?: () => void;
  private sentFix?: PositionFix;

  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    const { location, store } = this.core;
    return [
      subscribeToState(store, selectIsRaisedHere, (isRaised) => this.setActive(isRaised)),
      subscribeToState(
        store,
        (state) => state.session.isExpired,
        () => this.updateClaim(),
      ),
      location.fixes.subscribe(() => void this.sendPosition()),
      () => this.setActive(false),
    ];
  }

  /** Retries the position, and notices a permission granted since the SOS was raised. */
  async refresh(): Promise<void> {
    await Promise.allSettled([this.watchIfPermitted(), this.sendPosition()]);
  }

  private setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.sentFix = undefined;
    this.releaseWatch?.();
    this.releaseWatch = undefined;
    this.updateClaim();
    void this.refresh();
  }

  /** Without the permission, Android ends an app whose service claims location. */
  private async watchIfPermitted(): Promise<void> {
    const { adapters, location } = this.core;
    const isPermitted = this.isActive && (await adapters.permissions.isGranted('location'));
    if (isPermitted && this.isActive && !this.releaseWatch) {
      this.releaseWatch = location.acquireWatch();
      this.updateClaim();
    }
  }

  private updateClaim(): void {
    const { foregroundService, store } = this.core;
    const usesLocation = this.releaseWatch !== undefined;
    const body = usesLocation ? 'Sharing your location with your admins.' : 'Your alarm is on.';
    const notification = {
      body: store.getState().session.isExpired ? SIGNED_OUT_BODY : body,
      title: 'SOS active',
      usesLocation,
    };
    foregroundService.setClaim('sos', this.isActive ? notification : null);
  }

  private async sendPosition(): Promise<void> {
    const { apiClient, location, store } = this.core;
    const sos = selectOpenSos(store.getState());
    const fix = location.lastFix;
    if (!this.isActive || this.isSending || !sos?.sentAt || !fix || fix === this.sentFix) {
      return;
    }
    this.isSending = true;
    const position = { at: new Date(fix.timestamp).toISOString(), lat: fix.lat, lng: fix.lng };
    const [result] = await Promise.allSettled([updateSosPosition(apiClient, sos.id, position)]);
    this.isSending = false;
    if (result.status === 'fulfilled') {
      this.sentFix = fix;
    }
  }
}
