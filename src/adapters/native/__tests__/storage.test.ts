import { loadReactNative } from './loadReactNative';

function createRig() {
  const keychain = {
    getGenericPasswordForOptions: jest.fn(async () => false),
    setGenericPasswordForOptions: jest.fn(async () => true),
  };
  const database = { getValues: jest.fn(async () => []) };
  loadReactNative('ios', { RNAsyncStorage: database, RNKeychainManager: keychain });
  return { keychain, ...require('../storage') };
}

it('stores the secret as readable after the first unlock, on this phone only', async () => {
  const { keychain, nativeSecretStorage } = createRig();

  await nativeSecretStorage.writeSecret('token');

  const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  expect(options.accessControl).toBeUndefined();
});

it('reads a missing secret as null', async () => {
  expect(await createRig().nativeSecretStorage.readSecret()).toBeNull();
});

it('reads a missing key as null', async () => {
  expect(await createRig().nativeStorage.getItem('missing')).toBeNull();
});
