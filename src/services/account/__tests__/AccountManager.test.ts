import { buildQrPayload, buildTokens, buildUser } from '../../../../dev/testing/records';
import { SosRoutes } from '../../../../dev/testing/sos';
import { reconnectPhone } from '../../../../dev/testing/sync';
import { advanceTime, createOnShiftRig, createSignedInRig } from '../../../../dev/testing/TestRig';

const OTHER_GUARD = buildUser('guard', { id: 'guard-2' });

function listCacheKeys(rig, userId) {
  return [...rig.phone.storage.store.keys()].filter((key) => key.includes(`${userId}/queries/`));
}

describe("another user's sign-in during an SOS", () => {
  async function createExpiredSosRig() {
    const rig = await createSignedInRig();
    rig.account.session.setTokens(null);
    rig.account.sos.raiseSos();
    await advanceTime();
    return rig;
  }

  it('is refused, and the siren keeps ringing', async () => {
    const rig = await createExpiredSosRig();

    await expect(rig.signIn(OTHER_GUARD)).rejects.toMatchObject({ errorCode: 'sos_open' });

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('has its new session revoked', async () => {
    const rig = await createExpiredSosRig();

    await rig.signIn(OTHER_GUARD).catch(() => advanceTime());

    expect(rig.server.getRecords('POST /auth/logout')).toEqual([
      { refreshToken: 'refresh-guard-2' },
    ]);
  });

  it("succeeds after I'm safe", async () => {
    const rig = await createExpiredSosRig();
    rig.account.sos.resolveSos();

    await rig.signIn(OTHER_GUARD);

    expect(rig.account.userId).toBe('guard-2');
  });

  it("succeeds when the SOS's account was deleted", async () => {
    const rig = await createExpiredSosRig();
    rig.server.setHandler('POST /deleted-accounts/lookup', () => ({ userIds: ['guard-1'] }));

    await rig.signIn(OTHER_GUARD);

    expect(rig.account.userId).toBe('guard-2');
  });

  it('succeeds when the SOS was raised on another phone', async () => {
    const rig = await createSignedInRig();
    await new SosRoutes(rig).pushChange({ id: 'other-phone' });
    rig.account.session.setTokens(null);

    await rig.signIn(OTHER_GUARD);

    expect(rig.account.userId).toBe('guard-2');
  });
});

describe('a sign-out with an unsent SOS resolution', () => {
  let rig;

  beforeEach(async () => {
    rig = await createOnShiftRig();
    new SosRoutes(rig);
    rig.account.sos.raiseSos();
    await advanceTime();
    rig.phone.device.setOnline(false);
    rig.account.sos.resolveSos();
    await advanceTime();
  });

  it('is refused', async () => {
    await expect(rig.manager.signOut()).rejects.toMatchObject({ errorCode: 'sos_unsent' });
  });

  it('keeps the shift', async () => {
    await rig.manager.signOut().catch(() => undefined);

    expect(rig.account.store.getState().shift.latestShift.endedAt).toBeNull();
  });

  it('succeeds once the resolution is delivered', async () => {
    await reconnectPhone(rig);

    await rig.manager.signOut();

    expect(rig.manager.getStatus().kind).toBe('signedOut');
  });
});

it("refuses a sign-out when an SOS is raised while it waits for the shift's end", async () => {
  const rig = await createOnShiftRig();
  new SosRoutes(rig);
  rig.server.setFault('hang', 'POST /shifts/{shift_id}/end');
  const signOut = rig.manager.signOut().catch((error) => error);

  rig.account.sos.raiseSos();
  await advanceTime(3000);

  expect(await signOut).toMatchObject({ errorCode: 'sos_unsent' });
});

describe('a switch of user', () => {
  it('shows the failure screen, not the stopped account, when the new one cannot open', async () => {
    const rig = await createSignedInRig();
    rig.phone.storage.store.set('v1/guard-2/shift', 'not JSON');

    await rig.signIn(OTHER_GUARD);

    expect(rig.manager.getStatus()).toMatchObject({
      account: { userId: 'guard-2' },
      kind: 'failed',
    });
  });

  it('keeps the new credentials when the previous account is found deleted meanwhile', async () => {
    const rig = await createSignedInRig();
    const { storage } = rig.phone;
    const getItem = storage.getItem.bind(storage);
    jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      return getItem(key);
    });
    rig.server.setHandler('POST /deleted-accounts/lookup', () => ({ userIds: ['guard-1'] }));
    rig.account.session.setTokens(null);

    await Promise.all([rig.manager.signIn(buildTokens(OTHER_GUARD)), advanceTime(5000)]);

    expect(storage.store.get('keychain')).toContain('"userId":"guard-2"');
  });

  it("removes the previous admin's cached QR secrets", async () => {
    const rig = await createSignedInRig('admin');
    await rig.account.shifts.refresh();
    await advanceTime();
    expect(listCacheKeys(rig, 'admin-1')).not.toEqual([]);

    await rig.signIn(OTHER_GUARD);

    expect(listCacheKeys(rig, 'admin-1')).toEqual([]);
  });
});

describe('a sign-out whose keychain delete fails', () => {
  const error = new Error('Keychain unavailable');
  let rig;

  beforeEach(async () => {
    rig = await createSignedInRig();
    jest.spyOn(rig.phone.storage, 'deleteSecret').mockRejectedValue(error);
    await rig.manager.signOut();
    await advanceTime();
  });

  it('revokes the session', () => {
    expect(rig.server.getRecords('POST /auth/logout')).toHaveLength(1);
  });

  it('removes the cache', () => {
    expect(listCacheKeys(rig, 'guard-1')).toEqual([]);
  });

  it('reports the error', () => {
    expect(rig.phone.reportedErrors).toEqual([error]);
  });
});

describe('a scan that waits for its first fix', () => {
  let rig;

  beforeEach(async () => {
    rig = await createSignedInRig();
    rig.phone.location.hasSignal = false;
    await rig.startShift();
    await rig.account.scans.recordScan(buildQrPayload(1));
  });

  it("is sent at sign-out, with the shift's end", async () => {
    await rig.manager.signOut();

    expect(rig.server.getRecords('POST /scans')).toHaveLength(1);
    expect(rig.server.getRecords('POST /shifts/{shift_id}/end')).toHaveLength(1);
  });

  it('stops its location watch when another user signs in', async () => {
    await rig.signIn(OTHER_GUARD);

    expect(rig.phone.location.isWatching).toBe(false);
  });
});
