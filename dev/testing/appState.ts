import type { AppStateStatus } from 'react-native';

import { AppState } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** React Native's own mock keeps a listener after its removal, and has no current state. */
export function resetAppState(): void {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
