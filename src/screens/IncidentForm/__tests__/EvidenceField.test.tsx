import { screen } from '@testing-library/react-native';

import { performAction, pressControl } from '../../../../dev/testing/renderApp';
import { getDrafts } from '../../../../dev/testing/reports';
import { getAttachedKinds, openForm } from './formRig';

async function pickFromLibrary(rig, sampleName) {
  rig.phone.mediaCapture.librarySample = sampleName;
  await pressControl('Library');
}

function startAlarm(rig) {
  return performAction(() => rig.account.audioFocus.acquireFocus('alarm', () => undefined));
}

describe('evidence', () => {
  it.each([
    ['longVideo', 'Video max 60 s'],
    ['oversizedVideo', 'File max 100 MB'],
  ])('refuses the %s with "%s"', async (sampleName, message) => {
    await pickFromLibrary(await openForm(), sampleName);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says "Up to 5 attachments" before a sixth is recorded', async () => {
    const rig = await openForm();
    for (let photoIndex = 0; photoIndex < 5; photoIndex++) {
      await pressControl('Photo');
    }

    await pressControl('Audio');

    expect(screen.getByText('Up to 5 attachments')).toBeOnTheScreen();
    expect(rig.phone.mediaCapture.isRecording).toBe(false);
  });

  it('leaves no draft when the picker is canceled', async () => {
    const rig = await openForm();

    await pickFromLibrary(rig, null);

    expect(getDrafts(rig)).toEqual([]);
  });

  it('removes a file after a confirmation', async () => {
    const rig = await openForm();
    await pressControl('Photo');

    await pressControl('Remove photo');
    await pressControl('Remove');

    expect(getAttachedKinds(rig)).toEqual([]);
    expect(rig.phone.mediaCapture.files.paths).toEqual([]);
  });

  it.each([
    ['Audio', 'microphone'],
    ['Photo', 'camera'],
    ['Video', 'microphone'],
  ])('offers the settings when %s lacks the %s', async (label, permissionName) => {
    const rig = await openForm();
    rig.phone.permissions.deniedNames.add(permissionName);
    await pressControl(label);

    await pressControl(/Open settings/);

    expect(rig.phone.permissions.openedSettings).toEqual([permissionName]);
  });
});

describe('recording', () => {
  it('stops and keeps the audio at 3 minutes', async () => {
    const rig = await openForm();

    await pressControl('Audio');
    await performAction(() => undefined, 180_000);

    expect(getAttachedKinds(rig)).toEqual(['audio']);
  });

  it('stops and keeps the audio when the alarm starts', async () => {
    const rig = await openForm();
    await pressControl('Audio');

    await startAlarm(rig);

    expect(getAttachedKinds(rig)).toEqual(['audio']);
  });

  it('stops and keeps the video when the alarm starts', async () => {
    const rig = await openForm();
    await pressControl('Video');
    await pressControl('Start recording');

    await startAlarm(rig);

    expect(getAttachedKinds(rig)).toEqual(['video']);
  });

  it('does not record while the alarm rings', async () => {
    const rig = await openForm();
    await startAlarm(rig);

    await pressControl('Audio');

    expect(rig.phone.mediaCapture.isRecording).toBe(false);
    expect(screen.getByText('Recording is off while the SOS alarm rings.')).toBeOnTheScreen();
  });

  it('keeps the audio when the form is unmounted', async () => {
    const rig = await openForm();
    await pressControl('Audio');

    await performAction(() => screen.unmount());

    expect(getAttachedKinds(rig)).toEqual(['audio']);
  });

  it('releases the audio focus when the recording stops', async () => {
    const rig = await openForm();
    await pressControl('Audio');

    await pressControl('Stop recording');

    expect(rig.account.audioFocus.acquireFocus('talk', () => undefined)).not.toBeNull();
  });
});
