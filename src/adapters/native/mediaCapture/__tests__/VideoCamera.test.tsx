import { act, render } from '@testing-library/react-native';
import { Camera, getDefaultCameraDevice, useVideoOutput } from 'react-native-vision-camera';

import { NativeVideoCamera } from '../VideoCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { HD_16_9: { height: 1280, width: 720 } },
  getDefaultCameraDevice: jest.fn(async () => ({ hasTorch: false })),
  useVideoOutput: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

async function startRecording() {
  const recorder = { startRecording: jest.fn(), stopRecording: jest.fn(async () => undefined) };
  const output = { createRecorder: jest.fn(() => recorder), setOutputSettings: jest.fn() };
  useVideoOutput.mockReturnValue(output);
  const onReady = jest.fn();
  render(<NativeVideoCamera isTorchOn={false} onError={jest.fn()} onReady={onReady} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  act(() => Camera.mock.lastCall[0].onStarted());
  const recording = await onReady.mock.calls[0][0].startRecording(60);
  const [emitFinished, emitError] = recorder.startRecording.mock.calls[0];
  return { emitError, emitFinished, output, recorder, recording };
}

it('reports a phone with no back camera', async () => {
  getDefaultCameraDevice.mockResolvedValueOnce(undefined);
  const onError = jest.fn();

  render(<NativeVideoCamera isTorchOn={false} onError={onError} onReady={jest.fn()} />);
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

it('returns the recorded file and its duration', async () => {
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
