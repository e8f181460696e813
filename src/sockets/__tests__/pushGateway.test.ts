import { AccountManager } from '@/services/account/AccountManager';

import { ABNORMAL_CLOSE_CODE } from '../../../dev/fakes/transport';
import { AdminRig, buildOpenSos } from '../../../dev/testing/alerts';
import { buildTokens } from '../../../dev/testing/records';
import { ScriptedSocketServer } from '../../../dev/testing/ScriptedSocketServer';
import { advanceTime } from '../../../dev/testing/TestRig';
import { createEventSocketPushGateway } from '../pushGateway';

/** An admin's account on the real gateway, with its first socket ready. */
async function connectGateway() {
  const rig = new AdminRig();
  const { openSocket, sockets } = new ScriptedSocketServer();
  const transport = { apiUrl: 'https://api.test', openSocket, sendRequest: rig.server.sendRequest };
  rig.manager = new AccountManager(
    rig.phone.buildAdapters(transport, createEventSocketPushGateway),
  );
  await rig.manager.signIn(buildTokens(rig.user));
  const getSocket = () => sockets.findLast(({ path }) => path === '/events');
  getSocket().acceptConnection();
  await advanceTime();
  return { getSocket, rig };
}

async function reconnectSocket(getSocket) {
  getSocket().handlers.onClose(ABNORMAL_CLOSE_CODE);
  await advanceTime(1000);
  getSocket().acceptConnection();
  await advanceTime();
}

describe('the event socket push gateway', () => {
  it('delivers pushes and no heartbeats', async () => {
    const { getSocket, rig } = await connectGateway();
    const message = { isAlert: true, recordId: 'sos-1', topic: 'sos', type: 'push' };
    const onMessage = jest.fn();
    rig.account.push.onMessage(onMessage);

    getSocket().sendJson({ type: 'heartbeat' });
    getSocket().sendJson(message);

    expect(onMessage.mock.calls).toEqual([[message]]);
  });

  it('fetches an SOS that was raised while it was disconnected', async () => {
    const { getSocket, rig } = await connectGateway();
    rig.sosAlerts = [buildOpenSos()];

    await reconnectSocket(getSocket);

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('registers the push token once', async () => {
    const { getSocket, rig } = await connectGateway();

    await reconnectSocket(getSocket);

    expect(rig.server.getRequests('PATCH /me')).toMatchObject([
      { body: { pushToken: expect.any(String) } },
    ]);
  });

  it('closes the socket at sign-out', async () => {
    const { getSocket, rig } = await connectGateway();

    await rig.manager.signOut();

    expect(getSocket().isClosed).toBe(true);
  });
});
