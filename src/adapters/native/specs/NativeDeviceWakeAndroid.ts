import type { TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** While true, the activity shows over the lock screen and turns the screen on as it opens. */
  setShownOverLockScreen(isShown: boolean): void;
  /** A partial wake lock. Without one, JavaScript timers stall when the CPU sleeps. */
  setWakeLockHeld(isHeld: boolean): void;
}

// Null on iOS. Codegen reads this file, and DeviceWakeModule.kt implements it.
export default TurboModuleRegistry.get<Spec>('DeviceWake');
