/** Arranges and inspects server state through the public API. */
import { randomUUID } from 'node:crypto';

import demoLogins from '../../dev/accounts.json';

export const PASSWORD = demoLogins.password;
export const SITE_TIMEZONE = 'Europe/London';

export async function callApi(method, path, body?, accessToken?) {
  const response = await fetch(process.env.E2E_API_URL + path, {
    body: body && JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    method,
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} gave ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

class ApiUser {
  constructor(
    readonly email,
    readonly tokens,
    readonly id = JSON.parse(Buffer.from(tokens.accessToken.split('.')[1], 'base64url').toString())
      .sub,
  ) {}

  callApi(method, path, body?) {
    return callApi(method, path, body, this.tokens.accessToken);
  }
}

export function generateEmail(prefix) {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** One of the accounts in dev/accounts.json, which all tests share: read with it, do not write. */
export async function signInDemoUser(localPart) {
  const email = `${localPart}@example.com`;
  return new ApiUser(email, await callApi('POST', '/auth/login', { email, password: PASSWORD }));
}

export function inviteUser(admin, role, name, siteIds) {
  return admin.callApi('POST', '/users', { email: generateEmail(role), name, role, siteIds });
}

export async function createUser(admin, role, name, siteIds) {
  const { email, verificationCode } = await inviteUser(admin, role, name, siteIds);
  const body = { email, password: PASSWORD, verificationCode };
  return new ApiUser(email, await callApi('POST', '/auth/password-resets/confirm', body));
}

export async function createSite(
  admin,
  name = 'Harbour Yard',
  checkpointNames = ['Main gate', 'Car park', 'Roof access'],
) {
  const site = await admin.callApi('POST', '/sites', { name, timezone: SITE_TIMEZONE });
  const checkpoints = [];
  for (const checkpointName of checkpointNames) {
    checkpoints.push(
      await admin.callApi('POST', `/sites/${site.id}/checkpoints`, { name: checkpointName }),
    );
  }
  return { ...site, checkpoints };
}

export function postShift(guard, site, startedAt = new Date().toISOString()) {
  return guard.callApi('POST', '/shifts', { id: randomUUID(), siteId: site.id, startedAt });
}

export async function fetchShifts(guard) {
  return (await guard.callApi('GET', '/shifts')).items;
}

/** The scans of the guard's latest shift. */
export async function fetchScans(guard) {
  const [shift] = await fetchShifts(guard);
  return shift ? guard.callApi('GET', `/shifts/${shift.id}/scans`) : [];
}

/** What the SMTP server has received for `email`, newest first. */
export async function fetchMail(email) {
  return (await callApi('GET', '/dev/mailbox')).filter((mail) => mail.to === email);
}

export function extractVerificationCode(mail) {
  return mail.text.match(/^\w{8}\s*$/m)[0];
}
