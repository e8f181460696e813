import type { Checkpoint } from '@/data/checkpoints';
import type { Profile } from '@/data/profile';
import type { Site } from '@/data/sites';
import type { Role } from '@/data/types';

import { hashQrPayload } from '@/utils/scanRules';

const CREATED_AT = '2026-12-01T12:00:00Z';

export const SITE_ID = 'site-1';

export function buildSite(fields: Partial<Site> = {}): Site {
  return {
    adminContacts: [{ id: 'admin-1', name: 'Daniel Reyes', phone: '+44 7700 900101' }],
    adminIds: ['admin-1'],
    createdAt: CREATED_AT,
    guardIds: ['guard-1'],
    id: SITE_ID,
    name: 'Harbour Yard',
    roundIntervalMinutes: null,
    secretaryIds: [],
    timezone: 'Europe/London',
    ...fields,
  };
}

export function buildQrPayload(order: number): string {
  return `chk:${SITE_ID}:checkpoint-${order}:secret`;
}

export function buildCheckpoint(
  order: number,
  name = `Checkpoint ${order}`,
  fields: Partial<Checkpoint> = {},
): Checkpoint {
  return {
    active: true,
    id: `checkpoint-${order}`,
    instructions: null,
    lat: null,
    lng: null,
    name,
    order,
    qrPayload: buildQrPayload(order),
    qrPayloadSha256: hashQrPayload(buildQrPayload(order)),
    siteId: SITE_ID,
    ...fields,
  };
}

export function buildUser(role: Role, fields: Partial<Profile> = {}): Profile {
  return {
    active: true,
    createdAt: CREATED_AT,
    email: `${role}@example.com`,
    id: `${role}-1`,
    invitationPending: false,
    name: 'Amara Okafor',
    phone: '+44 7700 900102',
    role,
    siteIds: [SITE_ID],
    ...fields,
  };
}

let tokenCount = 0;

/** Each call gives a different pair. */
export function buildTokens({ id, role, siteIds }: Profile) {
  tokenCount += 1;
  const claims = Buffer.from(JSON.stringify({ role, siteIds, sub: id })).toString('base64url');
  return { accessToken: `header.${claims}.${tokenCount}`, refreshToken: `refresh-${id}` };
}
