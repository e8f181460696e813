import { FakePushGateway } from '../pushGateway';

describe('FakePushGateway', () => {
  it('records each send with its recipients', () => {
    const gateway = new FakePushGateway();
    const payload = { isAlert: true, recordId: 'sos-1', topic: 'sos', type: 'push' } as const;

    gateway.send(['admin-1'], payload);

    expect(gateway.sends).toEqual([{ payload, userIds: ['admin-1'] }]);
  });
});
