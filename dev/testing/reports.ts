import type { SampleName } from '../fakes/mediaCapture/source';

import { SITE_ID } from './records';
import { advanceTime, createSignedInRig } from './TestRig';

export const UPLOAD_ROUTE = 'POST /incidents/{incident_id}/attachments';

export async function createDraft(rig, sampleNames: SampleName[] = [], title = 'Broken lock') {
  const { reports } = rig.account;
  const draft = reports.buildDraft(SITE_ID, '');
  await reports.updateDraft(draft, { category: 'damage', title });
  for (const name of sampleNames) {
    await reports.attachEvidence(draft, rig.phone.mediaCapture.buildSample(name));
  }
  return getDrafts(rig).find(({ id }) => id === draft.id);
}

/** Includes the submitted reports that the server has not accepted yet. */
export function getDrafts(rig) {
  return Object.values(rig.account.store.getState().drafts.byId);
}

export async function submitDraft(rig, draft) {
  await rig.account.reports.submitReport(draft, draft);
  await advanceTime();
}

/** A guard who has submitted one report while every upload meets `fault`. */
export async function createUploadingRig(fault, sampleNames: SampleName[] = ['video']) {
  const rig = await createSignedInRig();
  rig.server.setFault(fault, UPLOAD_ROUTE);
  const draft = await createDraft(rig, sampleNames);
  await submitDraft(rig, draft);
  return { draft, rig };
}

export function getUploadedIds(rig) {
  return rig.server.getRequests(UPLOAD_ROUTE).map(({ body }) => body.get('id'));
}
