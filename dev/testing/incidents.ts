import type { Incident } from '@/data/incidents';
import type { Schemas } from '@/data/types';
import type { TestRig } from './TestRig';

import { SITE_ID } from './records';
import { performAction, pressControl, renderApp } from './renderApp';
import { createSignedInRig } from './TestRig';

const OCCURRED_AT = '2027-01-08T21:30:00Z';

export function buildAttachment(
  kind: Schemas['AttachmentKind'],
  fields: Partial<Schemas['AttachmentResponse']> = {},
): Schemas['AttachmentResponse'] {
  return {
    durationS: 20,
    failureCode: null,
    fileKey: kind,
    id: kind,
    incidentId: 'incident-1',
    kind,
    mime: 'video/mp4',
    sha256: 'sha256',
    sizeBytes: 1000,
    uploadState: 'done',
    url: `/attachments/${kind}/content?token=first`,
    ...fields,
  };
}

/** Serves as a list item too. */
export function buildIncident(fields: Partial<Incident> = {}): Incident {
  return {
    attachments: [],
    category: 'damage',
    closedNote: null,
    description: 'Padlock cut and left on the ground.',
    futureTime: false,
    guardId: 'guard-1',
    guardName: 'Amara Okafor',
    id: 'incident-1',
    lat: 51.5,
    lng: 0.02,
    mediaFailed: false,
    mediaPending: false,
    number: 1042,
    occurredAt: OCCURRED_AT,
    offline: false,
    receivedAt: OCCURRED_AT,
    severity: 'medium',
    shiftId: 'shift-1',
    signatureFileId: null,
    siteId: SITE_ID,
    siteName: 'Harbour Yard',
    status: 'submitted',
    timeline: [
      { actorName: 'Amara Okafor', changedAt: OCCURRED_AT, note: null, status: 'submitted' },
    ],
    timezone: 'Europe/London',
    title: 'Broken lock on gate 2',
    updatedAt: OCCURRED_AT,
    ...fields,
  };
}

export function serveIncident(rig: TestRig, incident: Incident): void {
  rig.server.setHandler('GET /incidents', () => ({ items: [incident], nextCursor: null }));
  rig.server.setHandler('GET /incidents/{incident_id}', () => incident);
}

/** Opens the incident from an admin's Dashboard. */
export async function openIncident(fields: Partial<Incident> = {}): Promise<TestRig> {
  const rig = await createSignedInRig('admin');
  serveIncident(rig, buildIncident(fields));
  await renderApp(rig);
  await pressControl(/Broken lock on gate 2/);
  return rig;
}

export async function pushIncidentChange(rig: TestRig): Promise<void> {
  await performAction(() => rig.sendPush('incident', false));
}
