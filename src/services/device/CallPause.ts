import type { NativeEventSubscription } from 'react-native';

import { AppState } from 'react-native';

/** The app is in front for a moment before the dialer opens, and again after the prompt of iOS. */
const RESUME_DELAY_MS = 3000;

/** Times the pause of a siren for a phone call. It ends once the app has stayed in front for 3 s. */
export class CallPause {
  private appStateSubscription?: NativeEventSubscription;
  private resumeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onResume: () => void) {}

  start(): void {
    this.cancel();
    this.appStateSubscription = AppState.addEventListener('change', (state) => {
      clearTimeout(this.resumeTimer);
      if (state === 'active') {
        this.scheduleResume();
      }
    });
    if (AppState.currentState !== 'background') {
      this.scheduleResume();
    }
  }

  /** Ends the pause without calling `onResume`. */
  cancel(): void {
    clearTimeout(this.resumeTimer);
    this.appStateSubscription?.remove();
    this.appStateSubscription = undefined;
  }

  private scheduleResume(): void {
    this.resumeTimer = setTimeout(() => {
      this.cancel();
      this.onResume();
    }, RESUME_DELAY_MS);
  }
}
