import { buildUser } from '../../../../dev/testing/records';
import { createDraft } from '../../../../dev/testing/reports';
import { advanceTime, createOnShiftRig } from '../../../../dev/testing/TestRig';

function listUserKeys(rig, userId) {
  return [...rig.phone.storage.store.keys()].filter((key) => key.includes(userId));
}

function deleteServerAccount(rig, userId) {
  rig.server.setHandler('POST /deleted-accounts/lookup', () => ({ userIds: [userId] }));
}

describe('a deleted account', () => {
  it('is cleared from the phone when its session ends', async () => {
    const rig = await createOnShiftRig();
    deleteServerAccount(rig, 'guard-1');

    rig.account.session.setTokens(null);
    await advanceTime();

    expect([...rig.phone.storage.store.keys()]).toEqual([]);
  });

  it('is cleared from the phone while its SOS is open', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault(500, 'POST /sos');
    rig.account.sos.raiseSos();
    deleteServerAccount(rig, 'guard-1');

    rig.account.session.setTokens(null);
    await advanceTime();

    expect([...rig.phone.storage.store.keys()]).toEqual([]);
  });

  it("loses its media files, and another guard's stay", async () => {
    const rig = await createOnShiftRig();
    await createDraft(rig, ['photo', 'video']);
    await rig.signIn(buildUser('guard', { id: 'guard-2' }));
    const otherDraft = await createDraft(rig, ['photo']);
    deleteServerAccount(rig, 'guard-1');

    await rig.launchApp();

    expect(rig.phone.mediaCapture.files.paths).toEqual([otherDraft.attachments[0].path]);
  });

  it('is cleared from a phone that another guard now uses', async () => {
    const rig = await createOnShiftRig();
    await rig.manager.signOut();
    deleteServerAccount(rig, 'guard-1');

    await rig.signIn(buildUser('guard', { id: 'guard-2' }));

    expect(listUserKeys(rig, 'guard-1')).toEqual([]);
  });
});

describe('a deactivated account', () => {
  it('keeps its data on the phone', async () => {
    const rig = await createOnShiftRig();

    rig.account.session.setTokens(null);
    await advanceTime();

    expect(listUserKeys(rig, 'guard-1')).toContain('v1/guard-1/shift');
  });
});
