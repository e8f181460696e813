import {
  createDraft,
  createUploadingRig,
  getUploadedIds,
  submitDraft,
  UPLOAD_ROUTE,
} from '../../../../dev/testing/reports';
import { advanceTime, createSignedInRig, TestRig } from '../../../../dev/testing/TestRig';

const REFUSAL = { errorCode: 'truncated_file', status: 422 };

/** An upload that the server never answers, and the function that reports its progress. */
async function startHangingUpload() {
  const rig = new TestRig();
  const sendRequest = jest.spyOn(rig.server, 'sendRequest');
  await rig.signIn();
  rig.server.setFault('hang', UPLOAD_ROUTE);
  await submitDraft(rig, await createDraft(rig, ['video']));
  const [config] = sendRequest.mock.calls.find(([{ url }]) => url.endsWith('/attachments'));
  return { reportProgress: (progress) => config.onUploadProgress({ progress }), rig };
}

async function relaunchWithoutFile(uploadState) {
  const { draft, rig } = await createUploadingRig(500);
  const [{ id, path }] = draft.attachments;
  await rig.phone.mediaCapture.files.deletePath(path);
  rig.server.setHandler('GET /incidents/{incident_id}', () => ({
    attachments: [{ id, uploadState }],
  }));
  await rig.launchApp();
  return rig;
}

describe('AttachmentUploader', () => {
  it('uploads nothing before the report is accepted', async () => {
    const rig = await createSignedInRig();
    rig.server.setFault(500, 'POST /incidents');

    await submitDraft(rig, await createDraft(rig, ['video']));

    expect(getUploadedIds(rig)).toEqual([]);
  });

  it('uploads one file at a time', async () => {
    const { rig } = await createUploadingRig('hang', ['video', 'photo']);

    expect(getUploadedIds(rig)).toHaveLength(1);
  });

  it('deletes each file once the server has it', async () => {
    const { rig } = await createUploadingRig(undefined, ['video', 'photo']);

    expect(rig.phone.mediaCapture.files.paths).toEqual([]);
  });

  it.each([500, 'lostReply', 'loginPage', REFUSAL])('keeps the file after %j', async (fault) => {
    const { rig } = await createUploadingRig(fault);

    await advanceTime(120_000);

    expect(rig.phone.mediaCapture.files.paths).toHaveLength(1);
  });

  it.each([500, 408])('retries by itself after a %i', async (status) => {
    const { rig } = await createUploadingRig(status);
    rig.server.setFault(undefined);

    await advanceTime(60_000);

    expect(rig.account.queues.uploads.itemCount).toBe(0);
  });

  it('restarts an upload that has stalled', async () => {
    const { rig } = await startHangingUpload();

    await advanceTime(60_000);

    expect(getUploadedIds(rig)).toHaveLength(2);
  });

  it('lets a slow upload run for as long as it makes progress', async () => {
    const { reportProgress, rig } = await startHangingUpload();

    for (let step = 1; step <= 20; step++) {
      await advanceTime(30_000);
      reportProgress(step / 40);
    }

    expect(getUploadedIds(rig)).toHaveLength(1);
  });

  it('publishes the progress', async () => {
    const { reportProgress, rig } = await startHangingUpload();

    reportProgress(0.4);

    expect(rig.account.store.getState().drafts.uploadProgress).toMatchObject({ fraction: 0.4 });
  });

  it('resumes after a restart', async () => {
    const { draft, rig } = await createUploadingRig('hang');
    rig.server.setFault(undefined);

    await rig.launchApp();

    expect(getUploadedIds(rig)).toEqual([draft.attachments[0].id, draft.attachments[0].id]);
    expect(rig.account.queues.uploads.itemCount).toBe(0);
  });

  it('continues with the next file after a refusal', async () => {
    const { draft, rig } = await createUploadingRig(REFUSAL, ['video', 'photo']);

    expect(getUploadedIds(rig)).toEqual(draft.attachments.map(({ id }) => id));
  });

  it('deletes the file of a discarded upload', async () => {
    const { draft, rig } = await createUploadingRig(REFUSAL);

    await rig.account.queues.uploads.discardItem(draft.attachments[0].id);
    await advanceTime();

    expect(rig.phone.mediaCapture.files.paths).toEqual([]);
  });

  it('finishes an upload whose file was deleted just before a kill', async () => {
    const rig = await relaunchWithoutFile('done');

    expect(rig.account.queues.uploads.itemCount).toBe(0);
  });

  it('fails an upload whose file is on neither the phone nor the server', async () => {
    const rig = await relaunchWithoutFile('pending');

    expect(rig.account.queues.uploads.getItems()).toMatchObject([{ failureCode: 'file_missing' }]);
  });
});
