import { createSound } from 'react-native-nitro-sound';

import { startAudioRecording } from '../audioRecorder';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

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
  const recording = await startAudioRecording(180, onLevel);
  const [emitProgress] = sound.addRecordBackListener.mock.calls[0];
  return { emitProgress, onLevel, recording, sound };
}

it('returns the recorded file and its duration', async () => {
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
