import { buildUser, SITE_ID } from '../../../../dev/testing/records';
import {
  createDraft,
  getDrafts,
  getUploadedIds,
  submitDraft,
  UPLOAD_ROUTE,
} from '../../../../dev/testing/reports';
import { reconnectPhone } from '../../../../dev/testing/sync';
import { createSignedInRig } from '../../../../dev/testing/TestRig';

const REFUSAL = { errorCode: 'not_found', status: 404 };
const SIGNATURE = { durationS: null, mime: 'image/png', uri: 'sample://signature' };
const FIVE_PHOTOS = Array(5).fill('photo');

let rig;
let files;

beforeEach(async () => {
  rig = await createSignedInRig();
  files = rig.phone.mediaCapture.files;
});

function attachSample(draft, name, fields = {}) {
  const file = { ...rig.phone.mediaCapture.buildSample(name), ...fields };
  return rig.account.reports.attachEvidence(draft, file);
}

describe('drafts', () => {
  it('keeps a draft and its files across a restart', async () => {
    const draft = await createDraft(rig, ['audio']);

    await rig.launchApp();

    expect(getDrafts(rig)).toEqual([draft]);
    expect(files.paths).toEqual([draft.attachments[0].path]);
  });

  it("shows guard B none of guard A's drafts", async () => {
    await createDraft(rig);

    await rig.signIn(buildUser('guard', { id: 'guard-2' }));

    expect(getDrafts(rig)).toEqual([]);
  });

  it("keeps guard A's files while guard B uses the phone", async () => {
    await createDraft(rig, ['photo']);

    await rig.signIn(buildUser('guard', { id: 'guard-2' }));

    expect(files.paths).toHaveLength(1);
  });

  it('deletes the files of a deleted draft', async () => {
    const draft = await createDraft(rig, ['photo']);

    await rig.account.reports.deleteDraft(draft.id);

    expect(files.paths).toEqual([]);
  });

  it('does not restore a deleted draft on a late change', async () => {
    const draft = await createDraft(rig);
    await rig.account.reports.deleteDraft(draft.id);

    await rig.account.reports.updateDraft(draft, { title: 'Late' });

    expect(getDrafts(rig)).toEqual([]);
  });

  it('deletes at launch a file that no report refers to', async () => {
    await files.importFile('sample://photo', `${rig.user.id}/orphan.jpg`);

    await rig.launchApp();

    expect(files.paths).toEqual([]);
  });
});

describe('attaching', () => {
  it.each([
    ['a 90 s video', 'longVideo', {}, 'videoTooLong'],
    ['182 s of audio', 'audio', { durationS: 182 }, 'audioTooLong'],
    ['a 101 MB file', 'oversizedVideo', {}, 'fileTooLarge'],
    ['a long and large video', 'oversizedVideo', { durationS: 90 }, 'videoTooLong'],
    ['a GIF', 'photo', { mime: 'image/gif' }, 'unsupportedType'],
  ])('refuses %s', async (_description, name, fields, expectedProblem) => {
    expect(await attachSample(await createDraft(rig), name, fields)).toBe(expectedProblem);
  });

  it('accepts a video within 1 s of the limit', async () => {
    expect(await attachSample(await createDraft(rig), 'video', { durationS: 61 })).toBeUndefined();
  });

  it('keeps no copy of a refused file', async () => {
    await attachSample(await createDraft(rig), 'longVideo');

    expect(files.paths).toEqual([]);
  });

  it('refuses a sixth file', async () => {
    expect(await attachSample(await createDraft(rig, FIVE_PHOTOS), 'photo')).toBe('tooMany');
  });

  it('does not count the signature toward the five', async () => {
    const draft = await createDraft(rig, FIVE_PHOTOS);

    await rig.account.reports.attachSignature(draft, SIGNATURE);

    expect(getDrafts(rig)[0].attachments).toHaveLength(6);
  });

  it('keeps only the latest signature', async () => {
    const draft = await createDraft(rig);
    await rig.account.reports.attachSignature(draft, SIGNATURE);

    await rig.account.reports.attachSignature(draft, { ...SIGNATURE, uri: 'sample://second' });

    expect(files.paths.map((path) => files.getUri(path))).toEqual(['sample://second']);
    expect(getDrafts(rig)[0].attachments).toHaveLength(1);
  });

  it('reports a file that the phone has no space for', async () => {
    files.isFull = true;

    expect(await attachSample(await createDraft(rig), 'photo')).toBe('notSaved');
  });

  it('keeps a removed file while the stored draft still refers to it', async () => {
    const draft = await createDraft(rig, ['photo']);
    rig.phone.storage.isFull = true;

    await rig.account.reports.removeAttachment(draft, draft.attachments[0]);

    expect(files.paths).toHaveLength(1);
  });
});

describe('submitting', () => {
  it('sends a report without a shift, and declares its files', async () => {
    await submitDraft(rig, await createDraft(rig, ['audio']));

    expect(rig.server.getRecords('POST /incidents')).toMatchObject([
      {
        attachments: [{ durationS: 20, kind: 'audio', mime: 'audio/mp4', sizeBytes: 250_000 }],
        shiftId: null,
        siteId: SITE_ID,
        title: 'Broken lock',
      },
    ]);
  });

  it('sends a report whose shift start was refused', async () => {
    rig.server.setFault(REFUSAL, 'POST /shifts');
    await rig.startShift();

    await submitDraft(rig, await createDraft(rig));

    expect(rig.server.getRecords('POST /incidents')).toHaveLength(1);
  });

  it('leaves no draft once the report is accepted', async () => {
    await submitDraft(rig, await createDraft(rig));

    await rig.launchApp();

    expect(getDrafts(rig)).toEqual([]);
  });

  it('ignores changes to a report that is waiting to be sent', async () => {
    rig.phone.device.setOnline(false);
    const draft = await createDraft(rig);
    await submitDraft(rig, draft);

    await rig.account.reports.updateDraft(draft, { title: 'Changed' });
    await rig.account.reports.deleteDraft(draft.id);

    expect(getDrafts(rig)).toMatchObject([{ title: 'Broken lock' }]);
  });

  it('sends a report made offline, then its file, after a restart', async () => {
    rig.phone.device.setOnline(false);
    const draft = await createDraft(rig, ['video']);
    await submitDraft(rig, draft);
    await rig.launchApp();

    await reconnectPhone(rig);

    expect(rig.server.getRecords('POST /incidents')).toMatchObject([{ offline: true }]);
    expect(getUploadedIds(rig)).toEqual([draft.attachments[0].id]);
  });

  it('makes one report and one upload when killed before the reply', async () => {
    rig.server.setFault('lostReply', 'POST /incidents');
    await submitDraft(rig, await createDraft(rig, ['video']));
    rig.server.setFault(undefined);

    await rig.launchApp();

    expect(rig.server.getRecords('POST /incidents')).toHaveLength(1);
    expect(getUploadedIds(rig)).toHaveLength(1);
  });

  it('does not upload a file that a replayed report already has', async () => {
    rig.server.setHandler('POST /incidents', ({ body }) => ({
      attachments: body.attachments.map(({ id }) => ({ id, uploadState: 'done' })),
    }));

    await submitDraft(rig, await createDraft(rig, ['video']));

    expect(getUploadedIds(rig)).toEqual([]);
  });

  it('returns a refused report to draft, with the reason and its files', async () => {
    rig.server.setFault(REFUSAL, 'POST /incidents');

    await submitDraft(rig, await createDraft(rig, ['photo']));
    await rig.launchApp();

    expect(getDrafts(rig)).toMatchObject([{ refusalCode: 'not_found', title: 'Broken lock' }]);
    expect(rig.account.queues.records.itemCount).toBe(0);
    expect(files.paths).toHaveLength(1);
  });

  it('sends a refused report when it is submitted again', async () => {
    rig.server.setFault(REFUSAL, 'POST /incidents');
    await submitDraft(rig, await createDraft(rig));
    rig.server.setFault(undefined);

    await submitDraft(rig, getDrafts(rig)[0]);

    expect(rig.server.getRecords('POST /incidents')).toHaveLength(1);
  });

  it('keeps the files across a kill when their uploads could not be stored', async () => {
    const draft = await createDraft(rig, ['video']);
    rig.phone.storage.isFull = true;
    rig.server.setFault(500, UPLOAD_ROUTE);
    await submitDraft(rig, draft);

    await rig.launchApp();

    expect(getDrafts(rig)).toEqual([draft]);
    expect(files.paths).toHaveLength(1);
  });
});
