import {
  AdminRig,
  buildOpenSos,
  buildPatrolAlert,
  buildResponse,
  createAdminRig,
} from '../../../../dev/testing/alerts';
import { setAppState } from '../../../../dev/testing/appState';
import { buildIncident } from '../../../../dev/testing/incidents';
import { buildUser } from '../../../../dev/testing/records';
import { createSlowLink } from '../../../../dev/testing/slowLink';
import { advanceTime, createSignedInRig } from '../../../../dev/testing/TestRig';

const GUARD_PHONE = '+44 7700 900102';
const URGENT_INCIDENT = buildIncident({ severity: 'high' });
const ENDINGS = [
  ['any admin acknowledges', [buildOpenSos({ state: 'acknowledged' })]],
  ['the guard resolves', []],
];

function createRingingRig() {
  return createAdminRig({ sosAlerts: [buildOpenSos()] });
}

/** Every reply takes 8 s. */
async function createSlowRig(sosAlerts) {
  const rig = Object.assign(new AdminRig(), { sosAlerts });
  const link = createSlowLink(rig);
  await rig.signIn();
  link.delayMs = 8000;
  return rig;
}

describe('an SOS', () => {
  it('rings after a push', async () => {
    const rig = await createAdminRig();

    await rig.pushSosAlerts(buildOpenSos());

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('shows a full-screen notification that links to the alert', async () => {
    const rig = await createRingingRig();

    expect(rig.phone.notifications.visibleNotifications).toMatchObject([
      {
        body: 'Harbour Yard, near Loading dock',
        kind: 'alarm',
        link: { recordId: 'sos-1', topic: 'sos' },
        title: 'SOS: Amara Okafor',
      },
    ]);
  });

  it('rings after a reconnect when the push was missed', async () => {
    const rig = await createAdminRig();
    rig.sosAlerts = [buildOpenSos()];

    rig.push.emitReconnect();
    await advanceTime();

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('rings within 30 s with no push connection', async () => {
    const rig = await createAdminRig();
    rig.sosAlerts = [buildOpenSos()];

    await advanceTime(30_000);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('rings at once when the push arrives during a hanging first fetch', async () => {
    const rig = new AdminRig();
    rig.server.setFault('hang', 'GET /sos');
    await rig.signIn();
    rig.server.setFault(undefined);

    await rig.pushSosAlerts(buildOpenSos());

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('rings while positions are pushed faster than the server replies', async () => {
    const rig = await createSlowRig([]);
    await rig.pushSosAlerts(buildOpenSos());

    for (let index = 0; index < 3; index += 1) {
      await advanceTime(5000);
      await rig.sendPush('sos', false);
    }

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('stops for an acknowledgement that is pushed during a fetch', async () => {
    const rig = await createSlowRig([buildOpenSos()]);
    await rig.sendPush('sos', false);
    rig.sosAlerts = [buildOpenSos({ state: 'acknowledged' })];

    await rig.sendPush('sos', false);
    await advanceTime(17_000);

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('rings for an alert on a later page', async () => {
    const rig = await createAdminRig();
    rig.server.setHandler('GET /sos', ({ params }) =>
      params.cursor
        ? { items: [buildOpenSos({ id: 'sos-2' })], nextCursor: null }
        : { items: [buildOpenSos({ state: 'acknowledged' })], nextCursor: 'page-2' },
    );

    await rig.sendPush('sos');

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('takes the audio focus from quick talk', async () => {
    const rig = await createAdminRig();
    const onLost = jest.fn();
    rig.account.audioFocus.acquireFocus('talk', onLost);

    await rig.pushSosAlerts(buildOpenSos());

    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it.each(ENDINGS)('stops when %s', async (_description, alerts) => {
    const rig = await createRingingRig();

    await rig.pushSosAlerts(...alerts);

    expect(rig.phone.alarm.isRinging).toBe(false);
    expect(rig.notificationTitles).toEqual([]);
  });

  it.each(ENDINGS)('releases the audio focus when %s', async (_description, alerts) => {
    const rig = await createRingingRig();

    await rig.pushSosAlerts(...alerts);

    expect(rig.account.audioFocus.acquireFocus('talk', jest.fn())).not.toBeNull();
  });

  it('keeps ringing while a second alert is unacknowledged', async () => {
    const rig = await createRingingRig();

    await rig.pushSosAlerts(buildOpenSos({ id: 'sos-2' }), buildOpenSos({ state: 'acknowledged' }));

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('keeps ringing when the network is lost', async () => {
    const rig = await createRingingRig();

    rig.phone.device.setOnline(false);
    await advanceTime(120_000);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('is silent during a call, through a reminder push', async () => {
    const rig = await createRingingRig();

    await rig.account.adminAlerts.callGuard(GUARD_PHONE);
    await rig.pushSosAlerts(buildOpenSos({ lat: 51.6 }));

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('rings again when the admin returns from a call', async () => {
    const rig = await createRingingRig();
    await rig.account.adminAlerts.callGuard(GUARD_PHONE);
    setAppState('background');

    setAppState('active');
    await advanceTime(3000);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it("is silent during a call that follows iOS's prompt", async () => {
    const rig = await createRingingRig();
    await rig.account.adminAlerts.callGuard(GUARD_PHONE);

    ['inactive', 'active', 'background'].forEach(setAppState);
    await advanceTime(60_000);

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('rings again when the dialer never opens', async () => {
    const rig = await createRingingRig();

    await rig.account.adminAlerts.callGuard(GUARD_PHONE);
    await advanceTime(3000);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('rings again 5 minutes into a call', async () => {
    const rig = await createRingingRig();
    await rig.account.adminAlerts.callGuard(GUARD_PHONE);

    setAppState('background');
    await advanceTime(5 * 60_000);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('ends a pause when a new alert arrives', async () => {
    const rig = await createRingingRig();
    rig.account.adminAlerts.silenceAlarm();

    await rig.pushSosAlerts(buildOpenSos({ id: 'sos-2' }), buildOpenSos());

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('rings again a minute after it was silenced', async () => {
    const rig = await createRingingRig();
    rig.account.adminAlerts.silenceAlarm();

    await advanceTime(60_000);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('stops at sign-out', async () => {
    const rig = await createRingingRig();

    await rig.manager.signOut();

    expect(rig.phone.alarm.isRinging).toBe(false);
    expect(rig.notificationTitles).toEqual([]);
  });

  it('is replaced by a sign-in notification when the session is revoked', async () => {
    const rig = await createRingingRig();
    rig.server.setFault(401);

    await rig.sendPush('sos');

    expect(rig.phone.alarm.isRinging).toBe(false);
    expect(rig.notificationTitles).toEqual(['You were signed out']);
  });

  it('rings again after the admin signs back in', async () => {
    const rig = await createRingingRig();
    rig.account.session.setTokens(null);

    await rig.signIn();

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('is not watched for a secretary', async () => {
    const rig = await createSignedInRig('secretary');

    expect(rig.server.getRequests('GET /sos')).toEqual([]);
  });
});

describe('other alerts', () => {
  it('notifies of a quick response without ringing', async () => {
    const rig = await createAdminRig();
    rig.responses = [buildResponse()];

    await rig.sendPush('emergency_response');

    expect(rig.notificationTitles).toEqual(['Intruder seen: Amara Okafor']);
    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('notifies of a patrol alert', async () => {
    const rig = await createAdminRig();
    rig.patrolAlerts = [buildPatrolAlert()];

    await rig.sendPush('patrol_alert');

    expect(rig.phone.notifications.visibleNotifications).toMatchObject([
      { body: 'Harbour Yard: Phone silent since 21:50', title: 'No signal: Amara Okafor' },
    ]);
  });

  it('withdraws the notification of an acknowledged response', async () => {
    const rig = await createAdminRig({ responses: [buildResponse()] });
    rig.responses = [];

    await rig.sendPush('emergency_response', false);

    expect(rig.notificationTitles).toEqual([]);
  });

  it('does not notify again after a restart', async () => {
    const rig = await createAdminRig({ responses: [buildResponse()] });
    const showNotification = jest.spyOn(rig.phone.notifications, 'showNotification');

    await rig.launchApp();

    expect(showNotification).not.toHaveBeenCalled();
  });

  it('keeps five notifications, including the latest to arrive', async () => {
    const responses = Array.from({ length: 30 }, (_, index) =>
      buildResponse({ id: `id-${index}` }),
    );
    const rig = await createAdminRig({ responses });
    rig.responses = [...responses, buildResponse({ preset: 'fire' })];

    await rig.sendPush('emergency_response');

    expect(rig.notificationTitles).toHaveLength(5);
    expect(rig.notificationTitles).toContain('Fire/smoke: Amara Okafor');
  });

  it("shows the next user none of the admin's notifications", async () => {
    const rig = await createAdminRig({
      incidents: [URGENT_INCIDENT],
      responses: [buildResponse()],
    });
    rig.account.session.setTokens(null);

    await rig.signIn(buildUser('guard'));

    expect(rig.notificationTitles).toEqual([]);
  });
});

describe('a high-severity incident', () => {
  it('is fetched only while it is submitted', async () => {
    const rig = await createAdminRig();

    const [{ params }] = rig.server.getRequests('GET /incidents');

    expect(params).toMatchObject({ severity: 'high', status: 'submitted' });
  });

  it('shows a notification that links to it after a push', async () => {
    const rig = await createAdminRig();
    rig.incidents = [URGENT_INCIDENT];

    await rig.sendPush('incident');

    expect(rig.phone.notifications.visibleNotifications).toMatchObject([
      {
        body: 'Harbour Yard: Broken lock on gate 2',
        link: { recordId: 'incident-1', topic: 'incident' },
        title: 'High-severity incident',
      },
    ]);
  });

  it('is notified after a reconnect when the push was missed', async () => {
    const rig = await createAdminRig();
    rig.incidents = [URGENT_INCIDENT];

    rig.push.emitReconnect();
    await advanceTime();

    expect(rig.notificationTitles).toEqual(['High-severity incident']);
  });

  it.each([
    ['a reconnect', (rig) => rig.push.emitReconnect()],
    ['a restart', (rig) => rig.launchApp()],
  ])('is not notified again after %s', async (_description, interrupt) => {
    const rig = await createAdminRig({ incidents: [URGENT_INCIDENT] });
    rig.incidents = [{ ...URGENT_INCIDENT, mediaPending: true }];
    const showNotification = jest.spyOn(rig.phone.notifications, 'showNotification');

    await interrupt(rig);
    await advanceTime();

    expect(showNotification).not.toHaveBeenCalled();
  });

  it('loses its notification when its review starts', async () => {
    const rig = await createAdminRig({ incidents: [URGENT_INCIDENT] });
    rig.incidents = [];

    await rig.sendPush('incident', false);

    expect(rig.notificationTitles).toEqual([]);
  });
});

describe('On duty', () => {
  it('runs the foreground service by default', async () => {
    const rig = await createAdminRig();

    expect(rig.phone.notifications.ongoingNotification).toMatchObject({
      title: 'On duty',
      usesLocation: false,
    });
  });

  it('stays off after a restart', async () => {
    const rig = await createAdminRig();
    rig.account.adminAlerts.setOnDuty(false);

    await rig.launchApp();

    expect(rig.phone.notifications.ongoingNotification).toBeNull();
  });

  it('stops the foreground service at sign-out', async () => {
    const rig = await createAdminRig();

    await rig.manager.signOut();

    expect(rig.phone.notifications.ongoingNotification).toBeNull();
  });
});
