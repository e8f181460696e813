import type { Fault } from '../fakes/apiServer';
import type { TestRig } from './TestRig';

/** The server rejects the current access token. The first refresh meets `refreshFault`. */
export function expireAccessToken(rig: TestRig, refreshFault?: Fault): void {
  const expiredToken = rig.account.session.getAccessToken();
  const refreshFaults = [refreshFault];
  rig.server.getFault = ({ accessToken, path }) => {
    if (path === '/auth/refresh') {
      return refreshFaults.shift();
    }
    return accessToken === expiredToken ? 401 : undefined;
  };
}
