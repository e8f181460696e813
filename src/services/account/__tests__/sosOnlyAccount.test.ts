import { selectActiveShift } from '@/store/shift';

import { setAppState } from '../../../../dev/testing/appState';
import { buildUser } from '../../../../dev/testing/records';
import { createDraft } from '../../../../dev/testing/reports';
import { expireAccessToken } from '../../../../dev/testing/session';
import { SosRoutes } from '../../../../dev/testing/sos';
import { reconnectPhone } from '../../../../dev/testing/sync';
import { advanceTime, createOnShiftRig } from '../../../../dev/testing/TestRig';

const CORRUPT_KEY = 'v1/guard-1/draft/corrupt';
const RETRY_INTERVAL_MS = 2000;

let rig;

beforeEach(async () => {
  rig = await createOnShiftRig();
  new SosRoutes(rig);
});

const getAlerts = () => rig.server.getRecords('POST /sos');
const getSosService = () => rig.manager.getStatus().account.sos;

async function launchAndRaiseSos() {
  await rig.launchApp();
  getSosService().raiseSos();
  await advanceTime();
}

async function resolveSos() {
  getSosService().resolveSos();
  await advanceTime();
}

async function raiseSosWithLockedKeychain() {
  rig.phone.storage.isKeychainLocked = true;
  await launchAndRaiseSos();
}

async function unlockKeychain() {
  rig.phone.storage.isKeychainLocked = false;
  await advanceTime(RETRY_INTERVAL_MS);
}

describe('an SOS raised while a stored value is corrupt', () => {
  beforeEach(() => {
    rig.phone.storage.store.set(CORRUPT_KEY, 'not JSON');
  });

  it('is sent at once, with the shift and the last position', async () => {
    const shift = selectActiveShift(rig.account.store.getState());

    await launchAndRaiseSos();

    expect(getAlerts()).toMatchObject([{ lat: 51.5062, shiftId: shift.id, siteId: shift.siteId }]);
  });

  it('is sent when no key can be read', async () => {
    const error = new Error('The database is locked');
    jest.spyOn(rig.phone.storage, 'getAllKeys').mockRejectedValue(error);
    jest.spyOn(rig.phone.storage, 'getItem').mockRejectedValue(error);

    await launchAndRaiseSos();

    expect(getAlerts()).toHaveLength(1);
  });

  it('changes no stored value or file', async () => {
    await createDraft(rig, ['photo']);
    rig.phone.device.setOnline(false);
    const storedEntries = new Map(rig.phone.storage.store);

    await launchAndRaiseSos();
    await advanceTime(60_000);
    await resolveSos();

    expect(rig.phone.storage.store).toEqual(storedEntries);
  });

  it('keeps the refreshed token in the keychain', async () => {
    expireAccessToken(rig);

    await launchAndRaiseSos();

    const { accessToken } = rig.server.getRequests('POST /sos').at(-1);
    expect(await rig.phone.storage.readSecret()).toContain(accessToken);
  });

  it('keeps ringing, as the same alert, when the account opens', async () => {
    await launchAndRaiseSos();
    rig.phone.storage.store.delete(CORRUPT_KEY);

    await rig.manager.restore();
    await advanceTime();

    expect(rig.phone.alarm.isRinging).toBe(true);
    expect(rig.account.store.getState().sos.openSos.id).toBe(getAlerts()[0].id);
  });

  it('is sent once the keychain is readable', async () => {
    await raiseSosWithLockedKeychain();

    await unlockKeychain();

    expect(getAlerts()).toHaveLength(1);
  });
});

describe('an SOS raised while the keychain is locked', () => {
  it('keeps ringing through failed attempts to open the account', async () => {
    await raiseSosWithLockedKeychain();
    const stopAlarm = jest.spyOn(rig.phone.alarm, 'stopAlarm');

    await advanceTime(60_000);

    expect(stopAlarm).not.toHaveBeenCalled();
  });

  it('reports the failure once', async () => {
    await raiseSosWithLockedKeychain();

    await advanceTime(60_000);

    expect(rig.phone.reportedErrors).toHaveLength(1);
  });

  it('is sent with its original time once the keychain is readable', async () => {
    await raiseSosWithLockedKeychain();
    await advanceTime(60_000);

    await unlockKeychain();

    expect(getAlerts()).toMatchObject([{ offline: true, startedAt: '2027-01-08T22:00:00.000Z' }]);
  });

  it("is sent with the stored shift's site", async () => {
    const shift = selectActiveShift(rig.account.store.getState());
    await raiseSosWithLockedKeychain();

    await unlockKeychain();

    expect(getAlerts()).toMatchObject([{ shiftId: shift.id, siteId: shift.siteId }]);
  });

  it('survives a restart once the account has opened', async () => {
    rig.phone.device.setOnline(false);
    await raiseSosWithLockedKeychain();
    await unlockKeychain();

    await rig.launchApp();
    await reconnectPhone(rig);

    expect(rig.phone.alarm.isRinging).toBe(true);
    expect(getAlerts()).toHaveLength(1);
  });

  it('arrives with its resolution when it ended before the keychain was readable', async () => {
    await raiseSosWithLockedKeychain();
    await resolveSos();

    await unlockKeychain();

    expect(rig.server.getRequests('POST /sos/{alert_id}/resolve')).toMatchObject([
      { path: `/sos/${getAlerts()[0].id}/resolve` },
    ]);
  });

  it('stays silent when the account opens during a call', async () => {
    await raiseSosWithLockedKeychain();
    await getSosService().alarm.callPhoneNumber('');
    setAppState('background');

    await unlockKeychain();
    await advanceTime(60_000);

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it.each([
    ['no session', () => rig.manager.signOut()],
    ["an admin's session", () => rig.signIn(buildUser('admin'))],
  ])('keeps ringing when the keychain holds %s', async (_description, changeSession) => {
    await changeSession();
    await raiseSosWithLockedKeychain();

    await unlockKeychain();

    expect(rig.phone.alarm.isRinging).toBe(true);
  });
});

it('opens the account once for concurrent attempts', async () => {
  rig.phone.storage.isKeychainLocked = true;
  await rig.launchApp();
  rig.phone.storage.isKeychainLocked = false;
  const onChange = jest.fn();
  rig.manager.changes.subscribe(onChange);

  await Promise.all([rig.manager.restore(), rig.manager.restore()]);

  expect(onChange).toHaveBeenCalledTimes(1);
});
