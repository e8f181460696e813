import { loadReactNative } from './loadReactNative';

function createRig(os: 'android' | 'ios') {
  const native = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async (_options) => ({ success: false })),
  };
  loadReactNative(os, { RNShare: native });
  jest.doMock('react-native-view-shot', () => ({
    captureRef: async () => 'data:image/png;base64,AAAA',
  }));
  return { native, sharing: require('../sharing').nativeSharing };
}

it('resolves when the user cancels', async () => {
  await expect(createRig('ios').sharing.shareText('Code')).resolves.toBeUndefined();
});

it('adds the extension to the file name on iOS', async () => {
  const { native, sharing } = createRig('ios');

  await sharing.shareViewAsImage({ current: null }, 'checkpoint-1');

  expect(native.open.mock.lastCall[0].filenames).toEqual(['checkpoint-1.png']);
});

it('shares from the internal cache, with no extension, on Android', async () => {
  const { native, sharing } = createRig('android');

  await sharing.shareViewAsImage({ current: null }, 'checkpoint-1');

  expect(native.open.mock.lastCall[0]).toMatchObject({
    filename: 'checkpoint-1',
    useInternalStorage: true,
  });
});
