/** A guard's SOS alerts and quick responses. */
import { randomUUID } from 'node:crypto';

import { fillField, pressButton } from './actions';

const POSITION = { lat: 51.503_12, lng: 0.018_45 };

export function postSos(guard, fields = {}) {
  return guard.callApi('POST', '/sos', {
    id: randomUUID(),
    startedAt: new Date(),
    ...POSITION,
    ...fields,
  });
}

export function postResponse(guard, shift, preset, note?) {
  const body = { id: randomUUID(), note, preset, sentAt: new Date(), shiftId: shift.id };
  const positionAt = new Date(Date.now() - 7 * 60_000);
  return guard.callApi('POST', '/responses', { ...body, ...POSITION, positionAt });
}

/** Leaves the sheet open, with "Intruder seen" selected. */
export async function fillQuickResponse(page, note) {
  await pressButton(page, 'Quick response');
  await page.getByRole('radio', { name: 'Intruder seen' }).click();
  await fillField(page, 'Note (optional)', note);
}
