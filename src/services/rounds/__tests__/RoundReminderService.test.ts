import { createRoundsRig } from '../../../../dev/testing/rounds';
import { MINUTE_MS, scanCheckpoints, skipTime } from '../../../../dev/testing/sync';
import { advanceTime } from '../../../../dev/testing/TestRig';

function findReminder(rig) {
  return rig.phone.notifications.visibleNotifications.find(({ id }) => id === 'roundReminder');
}

async function createRemindedRig() {
  const rig = await createRoundsRig();
  await scanCheckpoints(rig, [1]);
  await skipTime(90 * MINUTE_MS);
  return rig;
}

describe('RoundReminderService', () => {
  it('names the remaining checkpoints 30 minutes before the round is due', async () => {
    expect(findReminder(await createRemindedRig())).toMatchObject({
      body: '2 checkpoints left. Next: Car park',
      title: 'Round 1 is due in 30 min',
    });
  });

  it('is silent earlier in the round', async () => {
    const rig = await createRoundsRig();

    await skipTime(89 * MINUTE_MS);

    expect(findReminder(rig)).toBeUndefined();
  });

  it('reminds when a third of a short round remains', async () => {
    const rig = await createRoundsRig(30);

    await skipTime(20 * MINUTE_MS);

    expect(findReminder(rig).title).toBe('Round 1 is due in 10 min');
  });

  it('reminds once in a round', async () => {
    const rig = await createRemindedRig();
    await rig.phone.notifications.cancelNotification('roundReminder');

    await skipTime(10 * MINUTE_MS);

    expect(findReminder(rig)).toBeUndefined();
  });

  it('reminds again in the next round', async () => {
    const rig = await createRemindedRig();

    await skipTime(120 * MINUTE_MS);

    expect(findReminder(rig).title).toBe('Round 2 is due in 30 min');
  });

  it('withdraws the reminder when the round is complete', async () => {
    const rig = await createRemindedRig();

    await scanCheckpoints(rig, [2, 3]);

    expect(findReminder(rig)).toBeUndefined();
  });

  it('withdraws the reminder when the shift ends', async () => {
    const rig = await createRemindedRig();

    await rig.account.shifts.endShift();

    expect(findReminder(rig)).toBeUndefined();
  });

  it('reminds after a restart with no network', async () => {
    const rig = await createRoundsRig();
    await advanceTime(5000);
    await rig.launchApp();

    await skipTime(100 * MINUTE_MS);

    expect(findReminder(rig).body).toBe('3 checkpoints left. Next: Main gate');
  });

  it('is silent in a round that is due after the 14-hour limit', async () => {
    const rig = await createRoundsRig(85);

    await skipTime(835 * MINUTE_MS);

    expect(findReminder(rig)).toBeUndefined();
  });

  it('is silent at a site with no interval', async () => {
    const rig = await createRoundsRig(null);

    await skipTime(100 * MINUTE_MS);

    expect(findReminder(rig)).toBeUndefined();
  });
});
