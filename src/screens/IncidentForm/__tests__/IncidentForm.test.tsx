import { fireEvent, screen } from '@testing-library/react-native';

import { buildQrPayload, buildSite } from '../../../../dev/testing/records';
import {
  fillField,
  performAction,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { getDrafts } from '../../../../dev/testing/reports';
import { createOnShiftRig, createSignedInRig, TestRig } from '../../../../dev/testing/TestRig';

async function openForm(givenRig?) {
  const rig = givenRig ?? (await createSignedInRig());
  await renderApp(rig);
  await pressControl('Report incident');
  return rig;
}

async function submitValidForm() {
  await pressControl('Damage', 'radio');
  await fillField('Title', '  Broken lock ');
  await pressControl('Submit report');
}

async function pickFromLibrary(rig, sampleName) {
  rig.phone.mediaCapture.librarySample = sampleName;
  await pressControl('Library');
}

async function setTime(text) {
  await fillField('Time', text);
  await pressControl('Set time');
}

function getAttachedKinds(rig) {
  return getDrafts(rig).flatMap(({ attachments }) => attachments.map(({ kind }) => kind));
}

function startAlarm(rig) {
  return performAction(() => rig.account.audioFocus.acquireFocus('alarm', () => undefined));
}

describe('saving', () => {
  it('leaves no draft when the form is untouched', async () => {
    const rig = await openForm();

    await pressControl('Back');

    expect(getDrafts(rig)).toEqual([]);
  });

  it('saves each change', async () => {
    const rig = await openForm();

    await fillField('Title', 'Broken lock');
    await pressControl('High', 'radio');

    expect(getDrafts(rig)).toMatchObject([{ severity: 'high', title: 'Broken lock' }]);
    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  it('does not say "Draft saved" when the write failed', async () => {
    const rig = await openForm();
    rig.phone.storage.isFull = true;

    await fillField('Title', 'Broken lock');

    expect(screen.queryByText('Draft saved')).toBeNull();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('names the checkpoint after "Report issue"', async () => {
    const rig = await createOnShiftRig();
    await renderApp(rig);
    await pressControl('Scan checkpoint');
    await performAction(() => rig.phone.qrScanner.showCode(buildQrPayload(1)));

    await pressControl('Report issue');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Issue at Main gate');
  });
});

describe('submitting', () => {
  it('sends the trimmed fields with the position', async () => {
    const rig = await openForm();

    await submitValidForm();

    expect(rig.server.getRecords('POST /incidents')).toMatchObject([
      { category: 'damage', lat: 51.5062, lng: 0.0201, severity: 'medium', title: 'Broken lock' },
    ]);
  });

  it('sends no position when location is denied', async () => {
    const rig = await createSignedInRig();
    rig.phone.permissions.deniedNames.add('location');
    await openForm(rig);

    await submitValidForm();

    expect(rig.server.getRecords('POST /incidents')).toMatchObject([{ lat: null, lng: null }]);
  });

  it('sends the report to another of the guard’s sites', async () => {
    const rig = new TestRig();
    rig.sites.push(buildSite({ id: 'site-2', name: 'Mill Lane' }));
    await rig.signIn();
    await openForm(rig);
    await pressControl(/^Site/);
    await pressControl('Mill Lane', 'radio');

    await submitValidForm();

    expect(rig.server.getRecords('POST /incidents')).toMatchObject([{ siteId: 'site-2' }]);
  });

  it('asks for a category and a title', async () => {
    await openForm();

    await pressControl('Submit report');

    expect(screen.getByText('Choose a category')).toBeOnTheScreen();
    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  it('refuses a description of 2,001 characters', async () => {
    const rig = await openForm();
    await fillField('What happened', 'x'.repeat(2001));

    await submitValidForm();

    expect(screen.getByText('Use at most 2,000 characters')).toBeOnTheScreen();
    expect(rig.server.getRecords('POST /incidents')).toEqual([]);
  });
});

describe('time', () => {
  it('takes a typed time on the previous day', async () => {
    const rig = await openForm();
    await pressControl(/^When it happened/);
    await pressControl('Previous day');

    await setTime('2350');

    expect(getDrafts(rig)).toMatchObject([{ occurredAt: '2027-01-07T23:50:00.000Z' }]);
  });

  it('refuses a time in the future', async () => {
    await openForm();
    await pressControl(/^When it happened/);

    await setTime('23:50');

    expect(screen.getByText(/^That is in the future/)).toBeOnTheScreen();
  });
});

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
    for (let count = 0; count < 5; count++) {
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
  it('attaches the audio at 3 minutes', async () => {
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

  it('releases the audio focus afterwards', async () => {
    const rig = await openForm();
    await pressControl('Audio');

    await pressControl('Stop recording');

    expect(rig.account.audioFocus.acquireFocus('talk', () => undefined)).not.toBeNull();
  });
});

describe('signature', () => {
  it('cannot be used while the pad is empty', async () => {
    await openForm();

    await pressControl('Sign the report');

    expect(screen.getByRole('button', { name: 'Use this signature' })).toBeDisabled();
  });

  it('is attached once drawn', async () => {
    const rig = await openForm();
    await pressControl('Sign the report');
    const event = { nativeEvent: { locationX: 10, locationY: 20 } };
    await performAction(() =>
      fireEvent(screen.getByLabelText('Signature pad'), 'responderGrant', event),
    );

    await pressControl('Use this signature');

    expect(getAttachedKinds(rig)).toEqual(['image_signature']);
    expect(screen.getByRole('button', { name: 'Sign again' })).toBeOnTheScreen();
  });
});
