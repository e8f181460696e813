import type { AccountCore, AccountService } from '@/services/account/AccountCore';

import { AppState } from 'react-native';

import { subscribeToState } from '@/store';
import {
  selectIsAlarmRinging,
  selectIsRaisedHere,
  setAlarmPaused,
  setTestingAlarm,
} from '@/store/sos';

const TEST_DURATION_MS = 5000;
/** The app is in front for a moment before the dialer opens, and again after the prompt of iOS. */
const RESUME_DELAY_MS = 3000;
const NOTIFICATION_ID = 'ownSos';

/** Keeps the siren and the full-screen notification in step with the SOS state. */
export class SosAlarm implements AccountService {
  private releaseFocus: (() => void) | null = null;
  private resumeTimer: ReturnType<typeof setTimeout> | undefined;
  private testTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    const { store } = this.core;
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      clearTimeout(this.resumeTimer);
      if (state === 'active' && store.getState().sos.isAlarmPaused) {
        this.scheduleResume();
      }
    });
    return [
      subscribeToState(store, selectIsAlarmRinging, (isRinging) => this.setRinging(isRinging)),
      subscribeToState(store, selectIsRaisedHere, (isRaised) => this.setNotification(isRaised)),
      () => {
        appStateSubscription.remove();
        clearTimeout(this.resumeTimer);
        clearTimeout(this.testTimer);
        this.setRinging(false);
        this.setNotification(false);
      },
    ];
  }

  /** Pauses the siren until the app is in front again. Rejects on a device that cannot call. */
  async callPhoneNumber(phoneNumber: string): Promise<void> {
    const { adapters, store } = this.core;
    store.dispatch(setAlarmPaused(true));
    this.scheduleResume();
    await adapters.device.callPhoneNumber(phoneNumber);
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

  private scheduleResume(): void {
    clearTimeout(this.resumeTimer);
    this.resumeTimer = setTimeout(
      () => this.core.store.dispatch(setAlarmPaused(false)),
      RESUME_DELAY_MS,
    );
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
