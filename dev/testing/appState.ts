import type { AppStateStatus } from 'react-native';

import { AppState } from 'react-native';

/** Calls every listener added since `AppState.addEventListener` was last cleared. */
export function setAppState(state: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}
