import { createSlowLink } from '../../../../dev/testing/slowLink';
import { HOUR_MS } from '../../../../dev/testing/sync';
import { advanceTime, TestRig } from '../../../../dev/testing/TestRig';

async function measureOffsetAfterSlowReply(serverOffsetMs) {
  const rig = new TestRig('secretary');
  const link = createSlowLink(rig);
  await rig.signIn();
  link.delayMs = 12_000;
  rig.server.clockOffsetMs = serverOffsetMs;
  await Promise.all([rig.account.apiClient.get('/me'), advanceTime(link.delayMs)]);
  return rig.account.clock.getTime() - Date.now();
}

describe('a reply that takes 12 s', () => {
  it('leaves a correct clock unchanged', async () => {
    expect(await measureOffsetAfterSlowReply(0)).toBe(0);
  });

  it('corrects a clock that is an hour fast', async () => {
    expect((await measureOffsetAfterSlowReply(-HOUR_MS)) / HOUR_MS).toBeCloseTo(-1);
  });
});
