import { selectHasOpenSos } from '@/store/sos';

import { setAppState } from '../../../../dev/testing/appState';
import { SITE_ID } from '../../../../dev/testing/records';
import { expireAccessToken } from '../../../../dev/testing/session';
import { SosRoutes } from '../../../../dev/testing/sos';
import { HOUR_MS, reconnectPhone } from '../../../../dev/testing/sync';
import { advanceTime, createSignedInRig } from '../../../../dev/testing/TestRig';

let rig;
let routes;

beforeEach(async () => {
  rig = await createSignedInRig();
  routes = new SosRoutes(rig);
});

async function raiseSos() {
  rig.account.sos.raiseSos();
  await advanceTime();
}

async function resolveSos() {
  rig.account.sos.resolveSos();
  await advanceTime();
}

const hasOpenSos = () => selectHasOpenSos(rig.account.store.getState());
const getAlerts = () => rig.server.getRecords('POST /sos');
const getPositions = () => rig.server.getRecords('POST /sos/{alert_id}/positions');

describe('raising', () => {
  it('starts the alarm before any storage, GPS or network call', async () => {
    const calls = [];
    jest.spyOn(rig.phone.alarm, 'startAlarm').mockImplementation(() => calls.push('alarm'));
    jest.spyOn(rig.phone.storage, 'setItem').mockImplementation(async () => calls.push('storage'));
    jest.spyOn(rig.phone.location, 'watchPosition').mockImplementation(() => {
      calls.push('gps');
      return () => undefined;
    });
    rig.server.getFault = () => void calls.push('network');

    await raiseSos();

    expect(calls[0]).toBe('alarm');
    expect(new Set(calls)).toEqual(new Set(['alarm', 'gps', 'network', 'storage']));
  });

  it('takes the audio focus from talk', async () => {
    const stopTalk = jest.fn();
    rig.account.audioFocus.acquireFocus('talk', stopTalk);

    await raiseSos();

    expect(stopTalk).toHaveBeenCalled();
  });

  it('names the site with no shift and no fix', async () => {
    rig.phone.location.hasSignal = false;

    await raiseSos();

    expect(getAlerts()).toMatchObject([{ shiftId: null, siteId: SITE_ID }]);
  });

  it('sends the last position and its time at once with no GPS signal', async () => {
    await rig.startShift();
    const fixTime = new Date().toISOString();
    rig.phone.location.hasSignal = false;
    await advanceTime(300_000);

    await raiseSos();

    expect(getAlerts()).toMatchObject([{ lat: 51.5062, positionAt: fixTime }]);
  });

  it('sends while storage hangs', async () => {
    jest.spyOn(rig.phone.storage, 'setItem').mockReturnValue(new Promise(() => undefined));

    await raiseSos();

    expect(getAlerts()).toHaveLength(1);
  });

  it('is the next request with 5,000 items queued and an upload hanging', async () => {
    const { apiClient, queues } = rig.account;
    rig.server.getFault = ({ path }) => (path.startsWith('/backlog') ? 'hang' : undefined);
    const handler = { send: () => apiClient.post('/backlog', {}, { timeout: 0 }) };
    const records = queues.records.register('backlog', handler);
    await queues.uploads.register('backlog', handler).enqueue({ body: {}, id: 'u', label: 'File' });
    for (let index = 0; index < 5000; index++) {
      await records.enqueue({ body: {}, id: `record-${index}`, label: 'Scan' });
    }
    await advanceTime();
    const requestCount = rig.server.requests.length;

    await raiseSos();

    expect(rig.server.requests[requestCount]).toMatchObject({ method: 'POST', path: '/sos' });
    expect([queues.records.itemCount, queues.uploads.itemCount]).toEqual([5000, 1]);
  });

  it('refreshes an expired token and sends', async () => {
    expireAccessToken(rig);

    await raiseSos();

    expect(getAlerts()).toHaveLength(1);
  });

  it.each(['POST /sos', 'POST /sos/{alert_id}/resolve'])(
    'sends at once while %s hangs for an earlier SOS',
    async (route) => {
      rig.server.setFault('hang', route);
      await raiseSos();
      await resolveSos();
      rig.server.setFault(undefined);

      await raiseSos();

      expect(rig.account.store.getState().sos.openSos.sentAt).not.toBeNull();
    },
  );

  it('sends after a token refresh that hung', async () => {
    expireAccessToken(rig, 'hang');
    await raiseSos();

    await advanceTime(20_000);

    expect(getAlerts()).toHaveLength(1);
  });

  it('rings on a full phone', async () => {
    rig.phone.storage.isFull = true;

    await raiseSos();

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('sends on a full phone', async () => {
    rig.phone.storage.isFull = true;

    await raiseSos();

    expect(getAlerts()).toHaveLength(1);
  });

  it('repeats the same id after a lost reply', async () => {
    rig.server.setFault('lostReply', 'POST /sos');
    await raiseSos();
    rig.server.setFault(undefined);

    await advanceTime(20_000);

    expect(rig.server.getRequests('POST /sos')).toHaveLength(2);
    expect(getAlerts()).toHaveLength(1);
  });

  it('keeps retrying after a 422', async () => {
    rig.server.setFault(422, 'POST /sos');
    await raiseSos();
    rig.server.setFault(undefined);

    await advanceTime(5000);

    expect(getAlerts()).toHaveLength(1);
  });

  it('runs the foreground service off shift', async () => {
    await raiseSos();

    expect(rig.phone.notifications.ongoingNotification).toMatchObject({ usesLocation: true });
  });

  it('claims no location without the permission', async () => {
    rig.phone.permissions.deniedNames.add('location');

    await raiseSos();

    expect(rig.phone.notifications.ongoingNotification).toMatchObject({ usesLocation: false });
  });
});

describe('while open', () => {
  it('sends a new position off shift', async () => {
    await raiseSos();
    await advanceTime(6000);

    rig.phone.location.setPosition({ lat: 51.6 });
    await advanceTime();

    expect(getPositions().at(-1)).toMatchObject({ lat: 51.6 });
  });

  it('keeps sending positions after the clock is corrected backwards', async () => {
    rig.phone.device.setOnline(false);
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    rig.server.clockOffsetMs = -3 * HOUR_MS;
    await raiseSos();
    await reconnectPhone(rig);

    rig.phone.location.setPosition({ lat: 51.6 });
    await advanceTime(10_000);

    expect(getPositions().at(-1)).toMatchObject({ lat: 51.6 });
  });

  it('sends a queued SOS with the newest position', async () => {
    rig.phone.device.setOnline(false);
    await raiseSos();
    rig.phone.location.setPosition({ lat: 51.6 });

    await reconnectPhone(rig);

    expect(getAlerts()).toMatchObject([{ lat: 51.6, offline: true }]);
  });

  it('keeps ringing after an acknowledgement', async () => {
    await raiseSos();

    await routes.pushChange({ state: 'acknowledged' });

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('rings again after a restart with no network', async () => {
    rig.phone.device.setOnline(false);
    await raiseSos();

    await rig.launchApp();

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('sends an SOS whose queue item was not stored before a kill', async () => {
    rig.phone.device.setOnline(false);
    await raiseSos();
    await rig.account.storage.removeValuesByPrefix('queue/sos/');
    await rig.launchApp();

    await reconnectPhone(rig);

    expect(getAlerts()).toHaveLength(1);
  });
});

describe('the siren', () => {
  it('stays silent during a call', async () => {
    await raiseSos();

    await rig.account.sos.alarm.callPhoneNumber('123');
    setAppState('background');
    await advanceTime(60_000);

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('rings again when the app returns from a call', async () => {
    await raiseSos();
    await rig.account.sos.alarm.callPhoneNumber('123');
    setAppState('background');

    setAppState('active');
    await advanceTime(3000);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('rings again when the dialer never opens', async () => {
    await raiseSos();

    await rig.account.sos.alarm.callPhoneNumber('123');
    await advanceTime(3000);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });
});

describe('resolving', () => {
  it('stops the alarm, the notifications and the location watch', async () => {
    await raiseSos();

    await resolveSos();

    expect(rig.phone).toMatchObject({
      alarm: { isRinging: false },
      location: { isWatching: false },
      notifications: { ongoingNotification: null, visibleNotifications: [] },
    });
  });

  it('stops the alarm while every request hangs', async () => {
    rig.server.setFault('hang');
    await raiseSos();

    await resolveSos();

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('stops the alarm on a full phone', async () => {
    rig.phone.storage.isFull = true;
    await raiseSos();

    await resolveSos();

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('sends the resolution on a full phone', async () => {
    rig.phone.storage.isFull = true;
    await raiseSos();

    await resolveSos();

    expect(rig.server.getRecords('POST /sos/{alert_id}/resolve')).toHaveLength(1);
  });

  it('delivers an SOS raised and resolved offline, with both times', async () => {
    rig.phone.device.setOnline(false);
    await raiseSos();
    await advanceTime(60_000);
    await resolveSos();
    await rig.launchApp();

    await reconnectPhone(rig);

    expect(getAlerts()).toMatchObject([{ startedAt: '2027-01-08T22:00:00.000Z' }]);
    expect(rig.server.getRecords('POST /sos/{alert_id}/resolve')).toEqual([
      { resolvedAt: '2027-01-08T22:01:00.000Z' },
    ]);
  });

  it("puts a queued resolution's time in the alert's own request", async () => {
    rig.phone.device.setOnline(false);
    await raiseSos();
    await advanceTime(60_000);
    await resolveSos();

    await reconnectPhone(rig);

    expect(getAlerts()).toMatchObject([{ resolvedAt: '2027-01-08T22:01:00.000Z' }]);
  });

  it("does not give a second SOS the first one's resolution", async () => {
    rig.phone.device.setOnline(false);
    await raiseSos();
    await resolveSos();
    await raiseSos();

    await reconnectPhone(rig);

    expect(getAlerts().map((alert) => 'resolvedAt' in alert)).toEqual([true, false]);
  });

  it('drops the resolution of an alert that the server no longer has', async () => {
    await raiseSos();
    rig.server.setFault({ errorCode: 'not_found', status: 404 }, 'POST /sos/{alert_id}/resolve');

    await resolveSos();

    expect(rig.account.queues.sos.itemCount).toBe(0);
  });

  it('does not reopen while the resolution is unsent', async () => {
    await raiseSos();
    rig.server.setFault(500, 'POST /sos/{alert_id}/resolve');
    await resolveSos();

    await rig.launchApp();

    expect(hasOpenSos()).toBe(false);
  });

  it('stays silent at later launches after a kill that left the resolved SOS stored', async () => {
    await raiseSos();
    const storedSos = await rig.account.storage.readValue('openSos');
    rig.phone.device.setOnline(false);
    await resolveSos();
    await rig.account.storage.writeValue('openSos', storedSos);
    await rig.launchApp();
    await reconnectPhone(rig);
    rig.phone.device.setOnline(false);

    await rig.launchApp();

    expect(rig.phone.alarm.isRinging).toBe(false);
  });
});

describe('a change on another phone', () => {
  it('stops the alarm when another phone resolves', async () => {
    await raiseSos();

    await routes.pushChange({ state: 'resolved' });

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('shows the SOS of another phone without ringing', async () => {
    await routes.pushChange({ id: 'other-phone' });

    expect(hasOpenSos()).toBe(true);
    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('resolves the SOS of another phone', async () => {
    await routes.pushChange({ id: 'other-phone' });

    await resolveSos();

    expect(rig.server.getRequests('POST /sos/{alert_id}/resolve')).toMatchObject([
      { path: '/sos/other-phone/resolve' },
    ]);
  });
});

describe('the test alarm', () => {
  it('stops by itself', async () => {
    rig.account.sos.alarm.startTest();

    await advanceTime(5000);

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('does not silence an SOS raised during it', async () => {
    rig.account.sos.alarm.startTest();
    await raiseSos();

    await advanceTime(5000);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });
});
