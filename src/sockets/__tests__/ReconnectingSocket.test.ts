import { ABNORMAL_CLOSE_CODE } from '../../../dev/fakes/transport';
import { ScriptedSocketServer } from '../../../dev/testing/ScriptedSocketServer';
import { advanceTime } from '../../../dev/testing/TestRig';
import { ReconnectingSocket } from '../ReconnectingSocket';

function connectSocket(accessToken = 'first') {
  const { openSocket, sockets } = new ScriptedSocketServer();
  const tokens = {
    accessToken,
    getAccessToken: () => tokens.accessToken,
    refreshAccessToken: jest.fn(async () => {
      tokens.accessToken = 'second';
    }),
  };
  const client = new ReconnectingSocket('/events', { openSocket }, tokens);
  client.connect();
  return { client, sockets, tokens };
}

function connectReadySocket() {
  const connection = connectSocket();
  connection.sockets[0].acceptConnection();
  return connection;
}

describe('ReconnectingSocket', () => {
  it('sends the access token in the first frame', () => {
    const { sockets } = connectReadySocket();

    expect(sockets[0].receivedFrames.map(JSON.parse)).toEqual([
      { accessToken: 'first', type: 'authenticate' },
    ]);
  });

  it('drops a frame that is sent before the server is ready', () => {
    const { client, sockets } = connectSocket();

    client.sendFrame('early');

    expect(sockets[0].receivedFrames).toEqual([]);
  });

  it('opens one connection for repeated connect calls', () => {
    const { client, sockets } = connectSocket();

    client.connect();

    expect(sockets).toHaveLength(1);
  });

  it('reports a lost connection and is ready again within a second', async () => {
    const { client, sockets } = connectReadySocket();
    const onReadyChange = jest.fn();
    client.readyChanges.subscribe(onReadyChange);

    sockets[0].handlers.onClose(ABNORMAL_CLOSE_CODE);
    await advanceTime(1000);
    sockets[1].acceptConnection();

    expect(onReadyChange.mock.calls).toEqual([[false], [true]]);
  });

  it('waits at most 10 s between attempts, however many failed', async () => {
    const { sockets } = connectSocket();

    for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++) {
      sockets[attemptIndex].handlers.onClose(ABNORMAL_CLOSE_CODE);
      await advanceTime(10_000);
    }

    expect(sockets).toHaveLength(21);
  });

  it('skips the backoff when connect is called', () => {
    const { client, sockets } = connectReadySocket();
    sockets[0].handlers.onClose(ABNORMAL_CLOSE_CODE);

    client.connect();

    expect(sockets).toHaveLength(2);
  });

  it('replaces a connection whose handshake takes 15 s', async () => {
    const { sockets } = connectSocket();

    await advanceTime(16_000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('replaces a connection that is silent for 35 s', async () => {
    const { sockets } = connectReadySocket();

    await advanceTime(36_000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('keeps a connection that receives heartbeats', async () => {
    const { sockets } = connectReadySocket();

    await advanceTime(25_000);
    sockets[0].sendJson({ type: 'heartbeat' });
    await advanceTime(25_000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([false]);
  });

  it('reconnects with a refreshed token after close code 4401', async () => {
    const { sockets } = connectSocket();

    sockets[0].handlers.onClose(4401);
    await advanceTime(1000);
    sockets[1].handlers.onOpen();

    expect(JSON.parse(sockets[1].receivedFrames[0]).accessToken).toBe('second');
  });

  it('reconnects when the refresh fails', async () => {
    const { sockets, tokens } = connectSocket();
    tokens.refreshAccessToken.mockRejectedValue(new Error('timeout'));

    sockets[0].handlers.onClose(4401);
    await advanceTime(1000);

    expect(sockets).toHaveLength(2);
  });

  it('opens no connection without a token', async () => {
    const { sockets } = connectSocket(null);

    await advanceTime(60_000);

    expect(sockets).toEqual([]);
  });

  it('does not reconnect after disconnect', async () => {
    const { client, sockets } = connectReadySocket();

    client.disconnect();
    await advanceTime(60_000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });
});
