import type { AppStateStatus } from 'react-native';

/**
 * Resets the module registry and loads React Native as `os`, with the given native modules.
 * Libraries read both as they load, so require them, and the adapter, after this call.
 */
export function loadReactNative(os: 'android' | 'ios', nativeModules: Record<string, object> = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  const { NativeModules, Platform } = reactNative;
  Platform.OS = os;
  for (const [name, methods] of Object.entries(nativeModules)) {
    NativeModules[name] = { addListener: jest.fn(), removeListeners: jest.fn(), ...methods };
  }
  const appState = require('../../../../dev/testing/appState');
  appState.resetAppState();

  async function setAppState(state: AppStateStatus) {
    appState.setAppState(state);
    await jest.advanceTimersByTimeAsync(0);
  }

  return { reactNative, setAppState };
}
