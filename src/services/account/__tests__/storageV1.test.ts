import { selectActiveShift } from '@/store/shift';

import { buildQrPayload, SITE_ID } from '../../../../dev/testing/records';
import { getDrafts, getUploadedIds } from '../../../../dev/testing/reports';
import { buildSosAlert } from '../../../../dev/testing/sos';
import fixture from '../../../../dev/testing/storageV1.json';
import { reconnectPhone } from '../../../../dev/testing/sync';
import { TestRig } from '../../../../dev/testing/TestRig';

// storageV1.json is what a released app has stored. Never edit it: migrate in AccountStorage.
function getStoredValues(keyPrefix) {
  return Object.entries(fixture.storage)
    .filter(([key]) => key.startsWith(`v1/guard-1/${keyPrefix}`))
    .map(([, value]) => value);
}

function getQueuedBodies(type) {
  return getStoredValues('queue/')
    .filter((item) => item.type === type)
    .map(({ body }) => body);
}

let rig;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-08T22:10:00Z'));
  rig = new TestRig();
  rig.server.setHandler('POST /sos', ({ body }) => buildSosAlert({ id: body.id }));
  const { device, mediaCapture, storage } = rig.phone;
  await storage.writeSecret(JSON.stringify(fixture.keychain));
  for (const [key, value] of Object.entries(fixture.storage)) {
    await storage.setItem(key, JSON.stringify(value));
  }
  for (const [path, uri] of Object.entries(fixture.files)) {
    await mediaCapture.files.importFile(uri, path);
  }
  device.setOnline(false);
  await rig.launchApp();
});

describe('storage of version 1, opened with no network', () => {
  it('has the active shift with its scan', () => {
    const [{ latestShift }] = getStoredValues('shift');

    expect(selectActiveShift(rig.account.store.getState())).toEqual(latestShift);
  });

  it('has the draft', () => {
    const draft = getStoredValues('draft/').find(({ title }) => title === 'Open window');

    expect(getDrafts(rig)).toContainEqual(draft);
  });

  it('keeps every file', () => {
    expect(rig.phone.mediaCapture.files.paths).toEqual(Object.keys(fixture.files));
  });

  it('rings for the open SOS', () => {
    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('has the cached sites', () => {
    expect(rig.account.queryClient.getQueryData(['site', 'list'])).toMatchObject([{ id: SITE_ID }]);
  });

  it('validates a code against the cached checkpoints', async () => {
    expect(await rig.account.scans.recordScan(buildQrPayload(2))).toMatchObject({ kind: 'logged' });
  });
});

describe('storage of version 1, once the network returns', () => {
  beforeEach(() => reconnectPhone(rig));

  it.each([
    ['shiftStart', 'POST /shifts', 'startedAt'],
    ['scan', 'POST /scans', 'scannedAt'],
    ['quickResponse', 'POST /responses', 'sentAt'],
    ['report', 'POST /incidents', 'occurredAt'],
    ['sos', 'POST /sos', 'startedAt'],
  ])('delivers the %s to %s with its %s', (type, route, timeField) => {
    const [body] = getQueuedBodies(type);

    expect(rig.server.getRecords(route)).toMatchObject([
      { id: body.id, offline: true, [timeField]: body[timeField] },
    ]);
  });

  it('delivers the pings', () => {
    const pings = getQueuedBodies('ping').map((body) => ({ ...body, offline: true }));

    expect(rig.server.getPings()).toEqual(expect.arrayContaining(pings));
  });

  it("uploads the queued file, then the queued report's", () => {
    const [upload] = getQueuedBodies('attachment');
    const [report] = getQueuedBodies('report');

    expect(getUploadedIds(rig)).toEqual([upload.id, report.attachments[0].id]);
  });

  it('leaves nothing in a queue', () => {
    expect(Object.values(rig.account.queues).flatMap((queue) => queue.getItems())).toEqual([]);
  });
});
