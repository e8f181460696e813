import { advanceTime, createOnShiftRig, createSignedInRig } from '../../../../dev/testing/TestRig';

async function expireSession(rig) {
  rig.account.session.setTokens(null);
  await advanceTime();
  return rig;
}

function getOngoingBody(rig) {
  return rig.phone.notifications.ongoingNotification.body;
}

describe('a session that expires on shift', () => {
  let rig;

  beforeEach(async () => {
    rig = await expireSession(await createOnShiftRig());
  });

  it('shows an alert', () => {
    expect(rig.notificationTitles).toEqual(['You were signed out']);
  });

  it('says in the ongoing notification that admins cannot see the guard', () => {
    expect(getOngoingBody(rig)).toBe('Signed out. Your admins cannot see where you are.');
  });

  it('says so after a relaunch too', async () => {
    await rig.launchApp();

    expect(getOngoingBody(rig)).toBe('Signed out. Your admins cannot see where you are.');
  });

  it('withdraws the alert on sign-in', async () => {
    await rig.signIn();

    expect(rig.notificationTitles).toEqual([]);
  });

  it('restores the ongoing notification on sign-in', async () => {
    await rig.signIn();

    expect(getOngoingBody(rig)).toBe('Your location is shared with your admins.');
  });

  it('withdraws the alert when the shift ends', async () => {
    await rig.account.shifts.endShift();

    expect(rig.notificationTitles).toEqual([]);
  });
});

describe('a session that expires during an SOS', () => {
  let rig;

  beforeEach(async () => {
    rig = await createSignedInRig();
    rig.account.sos.raiseSos();
    await advanceTime();
    await expireSession(rig);
  });

  it('says in the ongoing notification that admins cannot see the guard', () => {
    expect(getOngoingBody(rig)).toBe('Signed out. Your admins cannot see where you are.');
  });

  it('restores the ongoing notification on sign-in', async () => {
    await rig.signIn();

    expect(getOngoingBody(rig)).toBe('Sharing your location with your admins.');
  });
});
