import type { KeyValueStorage, SecretStorage } from '@/adapters/storage';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_OPTIONS = { service: 'com.nightpatrolguard.app.session' };

export const nativeStorage: KeyValueStorage = createAsyncStorage('night-patrol');

export const nativeSecretStorage: SecretStorage = {
  async deleteSecret() {
    await resetGenericPassword(KEYCHAIN_OPTIONS);
  },
  async readSecret() {
    const entry = await getGenericPassword(KEYCHAIN_OPTIONS);
    return entry ? entry.password : null;
  },
  async writeSecret(secret) {
    // Pings and an SOS need the token while the phone is locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', secret, { ...KEYCHAIN_OPTIONS, accessible });
  },
};
