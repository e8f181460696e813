import * as fs from '@dr.pogodin/react-native-fs';
import { act, render } from '@testing-library/react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createSound } from 'react-native-nitro-sound';
import { captureRef } from 'react-native-view-shot';
import { Camera, getDefaultCameraDevice, useVideoOutput } from 'react-native-vision-camera';

import { createNativeMediaCapture } from '../mediaCapture';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(async () => ({ size: 1234 })),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { HD_16_9: { height: 1280, width: 720 } },
  getDefaultCameraDevice: jest.fn(async () => ({ hasTorch: false })),
  useVideoOutput: jest.fn(),
}));

const capture = createNativeMediaCapture();

beforeEach(() => {
  jest.clearAllMocks();
});

describe('files', () => {
  it('moves a percent-encoded file into Documents and returns its size', async () => {
    const sizeBytes = await capture.files.importFile('file:///tmp/Gate%202.mov', 'guard/a.mov');

    expect(fs.moveFile).toHaveBeenCalledWith('/tmp/Gate 2.mov', '/documents/media/guard/a.mov');
    expect(sizeBytes).toBe(1234);
  });

  it('appends a file to a form by its URI', async () => {
    const form = { append: jest.fn() };

    await capture.files.appendToForm(form, 'file', 'guard/a.mp4', 'video/mp4');

    expect(form.append).toHaveBeenCalledWith('file', {
      name: 'a.mp4',
      type: 'video/mp4',
      uri: 'file:///documents/media/guard/a.mp4',
    });
  });

  it('lists relative paths', async () => {
    fs.exists.mockResolvedValue(true);
    fs.readdir.mockResolvedValue(['a.mp4']);

    expect(await capture.files.listPaths('guard')).toEqual(['guard/a.mp4']);
  });

  it('does not unlink a missing path', async () => {
    fs.exists.mockResolvedValue(false);

    await capture.files.deletePath('guard/a.mp4');

    expect(fs.unlink).not.toHaveBeenCalled();
  });
});

describe('image picker', () => {
  it('passes the options under which both platforms convert HEIC to JPEG', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await capture.pickFromLibrary();

    const [options] = launchImageLibrary.mock.calls[0];
    expect(options.quality).toBeLessThan(1);
    expect(options).not.toHaveProperty('maxWidth');
  });

  it('corrects the type that iOS gives a JPEG', async () => {
    launchCamera.mockResolvedValue({ assets: [{ type: 'image/jpg', uri: 'file:///a.jpg' }] });

    expect(await capture.takePhoto()).toMatchObject({ mime: 'image/jpeg' });
  });

  it("returns a video's duration", async () => {
    const assets = [{ duration: 90, type: 'video/quicktime', uri: 'file:///a.mov' }];
    launchImageLibrary.mockResolvedValue({ assets });

    expect(await capture.pickFromLibrary()).toMatchObject({ durationS: 90 });
  });

  it('returns null when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await capture.takePhoto()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(capture.takePhoto()).rejects.toThrow('camera_unavailable');
  });
});

describe('audio recorder', () => {
  async function startRecording() {
    const sound = {
      addRecordBackListener: jest.fn(),
      removeRecordBackListener: jest.fn(),
      setSubscriptionDuration: jest.fn(),
      startRecorder: jest.fn(),
      stopRecorder: jest.fn(),
    };
    createSound.mockReturnValue(sound);
    const onLevel = jest.fn();
    const recording = await capture.startAudioRecording(180, onLevel);
    const [emitProgress] = sound.addRecordBackListener.mock.calls[0];
    return { emitProgress, onLevel, recording, sound };
  }

  it('gives the recorded file and its duration', async () => {
    const { emitProgress, recording, sound } = await startRecording();
    emitProgress({ currentPosition: 20_000 });

    recording.stop();

    const [uri] = sound.startRecorder.mock.calls[0];
    expect(await recording.file).toEqual({ durationS: 20, mime: 'audio/mp4', uri });
  });

  it('stops by itself at the maximum duration', async () => {
    const { emitProgress, recording, sound } = await startRecording();

    emitProgress({ currentPosition: 180_050 });

    expect(await recording.file).toMatchObject({ durationS: 180 });
    expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
  });

  it.each([
    [-160, 0],
    [-30, 0.5],
    [0, 1],
  ])('reports %i dB as level %d', async (currentMetering, expectedLevel) => {
    const { emitProgress, onLevel } = await startRecording();

    emitProgress({ currentMetering, currentPosition: 100 });

    expect(onLevel).toHaveBeenCalledWith(expectedLevel);
  });
});

describe('video camera', () => {
  async function startRecording() {
    const recorder = { startRecording: jest.fn(), stopRecording: jest.fn(async () => undefined) };
    const output = { createRecorder: jest.fn(() => recorder), setOutputSettings: jest.fn() };
    useVideoOutput.mockReturnValue(output);
    const onReady = jest.fn();
    render(<capture.VideoCamera isTorchOn={false} onError={jest.fn()} onReady={onReady} />);
    await act(() => jest.advanceTimersByTimeAsync(0));
    act(() => Camera.mock.lastCall[0].onStarted());
    const recording = await onReady.mock.calls[0][0].startRecording(60);
    const [emitFinished, emitError] = recorder.startRecording.mock.calls[0];
    return { emitError, emitFinished, output, recorder, recording };
  }

  it('reports a phone with no back camera', async () => {
    getDefaultCameraDevice.mockResolvedValueOnce(undefined);
    const onError = jest.fn();

    render(<capture.VideoCamera isTorchOn={false} onError={onError} onReady={jest.fn()} />);
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(onError).toHaveBeenCalled();
  });

  it('records 720p H.264 with sound, up to the maximum duration', async () => {
    const { output } = await startRecording();

    expect(useVideoOutput.mock.calls[0][0]).toMatchObject({
      enableAudio: true,
      targetResolution: { width: 720 },
    });
    expect(output.setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' });
    expect(output.createRecorder).toHaveBeenCalledWith({ maxDuration: 60 });
  });

  it('gives the recorded file and its duration', async () => {
    const { emitFinished, recorder, recording } = await startRecording();
    recorder.stopRecording.mockImplementation(async () => emitFinished('/tmp/a.mp4'));
    jest.advanceTimersByTime(12_000);

    recording.stop();

    expect(await recording.file).toEqual({ durationS: 12, mime: 'video/mp4', uri: '/tmp/a.mp4' });
  });

  it('rejects when the recording fails', async () => {
    const { emitError, recording } = await startRecording();

    emitError(new Error('No space left'));

    await expect(recording.file).rejects.toThrow('No space left');
  });
});

describe('captureView', () => {
  it('writes a PNG to a temporary file', async () => {
    captureRef.mockResolvedValue('/tmp/signature.png');
    const view = { current: {} };

    expect(await capture.captureView(view)).toMatchObject({ uri: '/tmp/signature.png' });
    expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'tmpfile' });
  });
});
