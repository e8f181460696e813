import { loadReactNative } from './loadReactNative';

const PDF = new Uint8Array([37, 80, 68, 70]);

function createRig(os: 'android' | 'ios', files = new Map<string, string>()) {
  const listFiles = (directory) => [...files.keys()].filter((path) => path.startsWith(directory));
  const native = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async (_options) => ({ success: false })),
  };
  loadReactNative(os, { RNShare: native });
  jest.doMock('react-native-view-shot', () => ({
    captureRef: async () => 'data:image/png;base64,AAAA',
  }));
  jest.doMock('@dr.pogodin/react-native-fs', () => ({
    CachesDirectoryPath: '/caches',
    exists: async (directory) => listFiles(directory).length > 0,
    mkdir: async () => {},
    unlink: async (directory) => listFiles(directory).forEach((path) => files.delete(path)),
    writeFile: async (path, content) => files.set(path, content),
  }));
  return { files, native, sharing: require('../sharing').nativeSharing };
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

describe('sharePdf', () => {
  it('shares a file that holds the content', async () => {
    const { files, native, sharing } = createRig('android');
    native.open.mockResolvedValue({ success: true });

    await sharing.sharePdf(PDF, 'labels.pdf');

    const { type, url } = native.open.mock.lastCall[0];
    expect(type).toBe('application/pdf');
    expect(url).toMatch(/^file:\/\/\/caches\/.+\/labels\.pdf$/);
    expect(files.get(url.replace('file://', ''))).toBe('JVBERg==');
  });

  it('removes the file five minutes after a share on Android', async () => {
    const { files, native, sharing } = createRig('android');
    native.open.mockResolvedValue({ success: true });
    await sharing.sharePdf(PDF, 'labels.pdf');

    await jest.advanceTimersByTimeAsync(5 * 60_000);

    expect(files.size).toBe(0);
  });

  it('removes the file at once after a share on iOS', async () => {
    const { files, native, sharing } = createRig('ios');
    native.open.mockResolvedValue({ success: true });

    await sharing.sharePdf(PDF, 'labels.pdf');

    expect(files.size).toBe(0);
  });

  it('removes the file when the user cancels', async () => {
    const { files, sharing } = createRig('android');

    await sharing.sharePdf(PDF, 'labels.pdf');

    expect(files.size).toBe(0);
  });

  it('removes the file when the share sheet fails', async () => {
    const { files, native, sharing } = createRig('android');
    native.open.mockRejectedValue(new Error('No activity'));

    await expect(sharing.sharePdf(PDF, 'labels.pdf')).rejects.toThrow('No activity');

    expect(files.size).toBe(0);
  });

  it('removes at launch the file that a killed process left', async () => {
    const { files } = createRig('android', new Map([['/caches/shared-pdfs/1/labels.pdf', '']]));

    await jest.advanceTimersByTimeAsync(0);

    expect(files.size).toBe(0);
  });
});
