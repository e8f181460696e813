/** Files incidents through the API, and reads the players on the page. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';

import { pressButton } from './actions';

const SAMPLES = {
  audio: { fileName: 'audio-20s.m4a', mime: 'audio/mp4' },
  image_signature: { fileName: 'signature.png', mime: 'image/png' },
  photo: { fileName: 'photo.jpg', mime: 'image/jpeg' },
  video: { fileName: 'video-h264-8s.mp4', mime: 'video/mp4' },
};

function readSample(fileName) {
  return readFileSync(join(__dirname, '../../dev/media', fileName));
}

/** Declares one sample file for each of `kinds`, and uploads none. */
export function createIncident(guard, site, fields = {}, kinds = []) {
  return guard.callApi('POST', '/incidents', {
    attachments: kinds.map((kind) => ({
      id: randomUUID(),
      kind,
      mime: SAMPLES[kind].mime,
      sizeBytes: readSample(SAMPLES[kind].fileName).length,
    })),
    category: 'damage',
    description: 'Padlock cut and left on the ground. Gate closed, nobody seen nearby.',
    id: randomUUID(),
    lat: 51.5076,
    lng: 0.0239,
    occurredAt: new Date().toISOString(),
    severity: 'medium',
    siteId: site.id,
    title: 'Broken lock on gate 2',
    ...fields,
  });
}

/** Resolves with the response, also when the server refuses the file. */
export function uploadAttachment(guard, attachment, fileName = SAMPLES[attachment.kind].fileName) {
  const body = new FormData();
  body.append('id', attachment.id);
  body.append('file', new Blob([readSample(fileName)]), fileName);
  return fetch(`${process.env.E2E_API_URL}/incidents/${attachment.incidentId}/attachments`, {
    body,
    headers: { Authorization: `Bearer ${guard.tokens.accessToken}` },
    method: 'POST',
  });
}

export async function createIncidentWithMedia(guard, site) {
  const incident = await createIncident(guard, site, {}, Object.keys(SAMPLES));
  for (const attachment of incident.attachments) {
    expect((await uploadAttachment(guard, attachment)).status).toBe(200);
  }
  return incident;
}

export async function fetchIncidents(user) {
  return (await user.callApi('GET', '/incidents')).items;
}

/** From a list of incidents, such as the dashboard's. */
export async function openIncident(page, title) {
  await pressButton(page, new RegExp(`^${title}`));
  await expect(page.getByRole('heading', { name: /^Incident \d+$/ })).toBeVisible();
}

/** Plays the `audio` or the `video`, and waits until the position on screen passes one second. */
export async function expectPlaybackToAdvance(page, kind) {
  await pressButton(page, `Play ${kind}`);
  await expect(page.getByRole('slider', { name: `Position in ${kind}` })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
}
