import { screen } from '@testing-library/react-native';

import { buildResponse } from '../../../../dev/testing/alerts';
import {
  fillField,
  performAction,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { advanceTime, createOnShiftRig, createSignedInRig } from '../../../../dev/testing/TestRig';

const NOTE_LABEL = 'Note (optional)';

/** Returns the server's list of responses, newest first. */
function stubResponseRoutes(rig) {
  const responses = [];
  rig.server.setHandler('POST /responses', ({ body }) => {
    responses.unshift(buildResponse(body));
    return responses[0];
  });
  rig.server.setHandler('GET /responses', () => ({ items: responses, nextCursor: null }));
  return responses;
}

/** Opens the sheet and selects "Intruder seen". Returns the server's list of responses. */
async function prepareResponse(rig) {
  const responses = stubResponseRoutes(rig);
  await renderApp(rig);
  await pressControl('Quick response');
  await pressControl('Intruder seen', 'radio');
  return responses;
}

function pressSend() {
  return pressControl('Send “Intruder seen”');
}

describe('quick response', () => {
  it('sends the preset, the note on one line and the position', async () => {
    const rig = await createOnShiftRig();
    await prepareResponse(rig);
    await fillField(NOTE_LABEL, ' Two people\nat the fence ');

    await pressSend();

    const { lat, lng } = rig.account.location.lastFix;
    expect(rig.server.getRecords('POST /responses')).toMatchObject([
      { lat, lng, note: 'Two people at the fence', preset: 'intruder' },
    ]);
  });

  it('sends the time of an old position', async () => {
    const rig = await createOnShiftRig();
    const positionAt = new Date(rig.account.location.lastFix.timestamp).toISOString();
    rig.phone.location.hasSignal = false;
    await advanceTime(10 * 60_000);
    await prepareResponse(rig);

    await pressSend();

    expect(rig.server.getRecords('POST /responses')).toMatchObject([{ positionAt }]);
  });

  it('sends at once when the phone has never had a fix', async () => {
    const rig = await createSignedInRig();
    rig.phone.location.hasSignal = false;
    await rig.startShift();
    await prepareResponse(rig);

    await pressSend();

    expect(rig.server.getRecords('POST /responses')).toMatchObject([{ lat: null, lng: null }]);
  });

  it('refuses a note of 141 characters', async () => {
    const rig = await createOnShiftRig();
    await prepareResponse(rig);
    await fillField(NOTE_LABEL, 'x'.repeat(141));

    await pressSend();

    expect(screen.getByText('Use at most 140 characters')).toBeOnTheScreen();
    expect(rig.server.getRequests('POST /responses')).toEqual([]);
  });

  it('shows an error when the shift ends while the sheet is open', async () => {
    const rig = await createOnShiftRig();
    await prepareResponse(rig);

    await performAction(() => rig.account.shifts.endShift());

    expect(screen.getByText(/Your shift has ended\. Start a shift/)).toBeOnTheScreen();
  });

  it('shows as queued with no network', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    await prepareResponse(rig);

    await pressSend();

    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  it('shows as sent when the network returns', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    await prepareResponse(rig);
    await pressSend();

    await performAction(() => rig.phone.device.setOnline(true));

    expect(screen.getByText('Waiting for an admin')).toBeOnTheScreen();
  });

  it('shows as failed, and is not sent, when the server refused the shift start', async () => {
    const rig = await createSignedInRig();
    rig.server.setFault(404, 'POST /shifts');
    await rig.startShift();
    await prepareResponse(rig);

    await pressSend();

    expect(rig.server.getRequests('POST /responses')).toEqual([]);
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  it('shows why the server refused it', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault({ errorCode: 'outside_shift', status: 422 }, 'POST /responses');
    await prepareResponse(rig);

    await pressSend();

    expect(screen.getByText(/It was made outside your shift/)).toBeOnTheScreen();
  });

  it('shows who acknowledged it', async () => {
    const rig = await createOnShiftRig();
    const responses = await prepareResponse(rig);
    await pressSend();
    responses[0] = { ...responses[0], ackAt: '2027-01-08T22:01:00Z', ackByName: 'Daniel Reyes' };

    await performAction(() => rig.push.send([rig.user.id], { topic: 'emergency_response' }));

    expect(screen.getByText('Acknowledged by Daniel Reyes, 22:01')).toBeOnTheScreen();
  });
});
