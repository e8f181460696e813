import { readdir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { pickFromLibrary, takePhoto } from '../imagePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  readdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO = { fileSize: 1000, type: 'image/jpeg', uri: 'file:///a.jpg' };
const VIDEO = { fileSize: 1000, type: 'video/quicktime', uri: 'file:///a.mov' };

beforeEach(() => {
  jest.clearAllMocks();
  readdir.mockResolvedValue([]);
  launchCamera.mockResolvedValue({ assets: [PHOTO] });
  launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('returns null when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await takePhoto()).toBeNull();
});

it("rejects with the picker's error", async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable', errorMessage: 'No activity' });

  await expect(takePhoto()).rejects.toThrow(/camera_unavailable.+No activity/);
});

it.each([0, undefined])('rejects a file whose size is %s', async (fileSize) => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...PHOTO, fileSize }] });

  await expect(pickFromLibrary()).rejects.toThrow('no file');
});

it.each([
  ['camera', takePhoto, launchCamera],
  ['library', pickFromLibrary, launchImageLibrary],
])('has a photo from the %s re-encoded', async (_source, pickFile, launchPicker) => {
  await pickFile();

  const [options] = launchPicker.mock.lastCall;
  expect(options.quality).toBeLessThan(1);
  expect(options).not.toHaveProperty('maxWidth');
});

describe('on iOS', () => {
  it("corrects a JPEG's type", async () => {
    launchCamera.mockResolvedValue({ assets: [{ ...PHOTO, type: 'image/jpg' }] });

    expect(await takePhoto()).toMatchObject({ mime: 'image/jpeg' });
  });

  it('opens the camera full screen', async () => {
    await takePhoto();

    expect(launchCamera.mock.lastCall[0].presentationStyle).toBe('fullScreen');
  });

  it("returns a video's duration", async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...VIDEO, duration: 90 }] });

    expect(await pickFromLibrary()).toMatchObject({ durationS: 90 });
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each([
    ['image/heic', 4000, 'image/jpeg'],
    ['image/heic', -1, 'image/heic'],
    ['image/png', 4000, 'image/png'],
    ['video/mp4', 1920, 'video/mp4'],
  ])('returns %s of width %i as %s', async (type, width, expectedMime) => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...PHOTO, type, width }] });

    expect(await pickFromLibrary()).toMatchObject({ mime: expectedMime });
  });

  it('puts a duration that was truncated to 61 s past 61 s', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...VIDEO, duration: 61 }] });

    expect(await pickFromLibrary()).toMatchObject({ durationS: 61.5 });
  });

  it("deletes the picker's other copies of the file", async () => {
    const uri = 'file:///caches/rn_image_picker_lib_temp_2.mp4';
    launchImageLibrary.mockResolvedValue({ assets: [{ ...VIDEO, uri }] });
    readdir.mockResolvedValue([
      'recording-1.m4a',
      'rn_image_picker_lib_temp_1.mp4',
      'rn_image_picker_lib_temp_2.mp4',
    ]);

    await pickFromLibrary();

    expect(unlink.mock.calls).toEqual([['/caches/rn_image_picker_lib_temp_1.mp4']]);
  });

  it('returns the file when the copies cannot be deleted', async () => {
    readdir.mockRejectedValue(new Error('ENOENT'));

    expect(await pickFromLibrary()).toMatchObject({ uri: PHOTO.uri });
  });
});
