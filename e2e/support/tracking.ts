import { randomUUID } from 'node:crypto';

import { postShift } from './api';

const MINUTE_MS = 60_000;

function formatPastTime(ageMinutes) {
  return new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
}

/** Starts a shift an hour ago through the API, and posts `pings`, each `ageMinutes` old. */
export async function createTrackedShift(guard, site, pings) {
  const { id: shiftId } = await postShift(guard, site, formatPastTime(60));
  await guard.callApi('POST', '/pings', {
    pings: pings.map(({ ageMinutes = 0, ...fields }) => ({
      at: formatPastTime(ageMinutes),
      battery: 0.8,
      id: randomUUID(),
      shiftId,
      ...fields,
    })),
  });
}

export async function moveNorth(page, meters) {
  await page.evaluate((value) => window.phone.location.moveNorth(value), meters);
}

export function getQueuedItems(page) {
  return page.evaluate(() => window.accountManager.account.queues.records.getItems());
}
