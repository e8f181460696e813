import { expireAccessToken } from '../../../../dev/testing/session';
import { createSignedInRig } from '../../../../dev/testing/TestRig';

describe('Session', () => {
  it('repeats a request with a refreshed token after a 401', async () => {
    const rig = await createSignedInRig();
    expireAccessToken(rig);

    const response = await rig.account.apiClient.get('/me');

    expect(response.data).toEqual(rig.user);
  });

  it('shares one refresh among concurrent requests', async () => {
    const rig = await createSignedInRig();
    expireAccessToken(rig);

    await Promise.all([rig.account.apiClient.get('/me'), rig.account.apiClient.get('/sites')]);

    expect(rig.server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('expires the session when the refresh is rejected', async () => {
    const rig = await createSignedInRig();
    expireAccessToken(rig, 401);

    await expect(rig.account.apiClient.get('/me')).rejects.toThrow('signed out');

    expect(rig.account.store.getState().session.isExpired).toBe(true);
  });

  it('stays signed in when the refresh fails with a 500', async () => {
    const rig = await createSignedInRig();
    expireAccessToken(rig, 500);

    await expect(rig.account.apiClient.get('/me')).rejects.toMatchObject({ status: 500 });

    expect(rig.account.store.getState().session.isExpired).toBe(false);
  });
});
