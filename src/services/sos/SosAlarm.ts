import type { AccountCore, AccountService } from '@/services/account/AccountCore';

import { CallPause } from '@/services/device/CallPause';
import { subscribeToState } from '@/store';
import {
  selectIsAlarmRinging,
  selectIsRaisedHere,
  setAlarmPaused,
  setTestingAlarm,
} from '@/store/sos';

const TEST_DURATION_MS = 5000;
const NOTIFICATION_ID = 'ownSos';

/** Keeps the siren and the full-screen notification in step with the SOS state. */
export class SosAlarm implements AccountService {
  private readonly callPause = new CallPause(() => this.core.store.dispatch(setAlarmPaused(false)));
  private releaseFocus: (() => void) | null = null;
  private testTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    const { store } = this.core;
    return [
      subscribeToState(store, selectIsAlarmRinging, (isRinging) => this.setRinging(isRinging)),
      subscribeToState(store, selectIsRaisedHere, (isRaised) => this.setNotification(isRaised)),
      () => {
        this.callPause.cancel();
        clearTimeout(this.testTimer);
        this.setRinging(false);
        this.setNotification(false);
      },
    ];
  }

  /** Rejects on a device that cannot call. */
  async callPhoneNumber(phoneNumber: string): Promise<void> {
    this.pauseForCall();
    await this.core.adapters.device.callPhoneNumber(phoneNumber);
  }

  /** Pauses the siren until the app is in front again. */
  pauseForCall(): void {
    this.core.store.dispatch(setAlarmPaused(true));
    this.callPause.start();
  }

  /** Sends nothing. */
  startTest(): void {
    this.core.store.dispatch(setTestingAlarm(true));
    clearTimeout(this.testTimer);
    this.testTimer = setTimeout(() => this.stopTest(), TEST_DURATION_MS);
  }

  stopTest(): void {
    this.core.store.dispatch(setTestingAlarm(false));
  }

  private setRinging(isRinging: boolean): void {
    const { adapters, audioFocus } = this.core;
    if (isRinging) {
      // Nothing on a guard's phone outranks the alarm, so it never loses the focus.
      this.releaseFocus = audioFocus.acquireFocus('alarm', () => undefined);
      adapters.alarm.startAlarm();
    } else {
      adapters.alarm.stopAlarm();
      this.releaseFocus?.();
    }
  }

  private setNotification(isVisible: boolean): void {
    const { notifications } = this.core.adapters;
    if (isVisible) {
      void notifications.showNotification({
        body: "Open the app to call for help, or to say that you're safe.",
        id: NOTIFICATION_ID,
        kind: 'alarm',
        title: 'SOS active',
      });
    } else {
      void notifications.cancelNotification(NOTIFICATION_ID);
    }
  }
}
