/** Sends a past night's patrol through the API, as a phone that was offline would. */
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { DateTime } from 'luxon';

import { pressButton } from './actions';
import { postShift } from './api';

// Read once, so that all times are on one date even if midnight passes during a test.
const PAST_DATE = DateTime.now().setZone('Europe/London').minus({ days: 2 });

/** A time on the date two days ago, at a site in London. */
export function getPastTime(hour, minute = 0) {
  return PAST_DATE.set({ hour, minute, second: 0 });
}

/** Its methods take Luxon times. */
export async function startPastShift(guard, site, startedAt) {
  const { id: shiftId } = await postShift(guard, site, startedAt);
  const sendRecord = (path, body) =>
    guard.callApi('POST', path, { id: randomUUID(), lat: 51.5062, lng: 0.0201, shiftId, ...body });
  return {
    endShift: (endedAt) => guard.callApi('POST', `/shifts/${shiftId}/end`, { endedAt }),
    id: shiftId,
    scanCheckpoint: ({ qrPayload }, scannedAt, fields = {}) =>
      sendRecord('/scans', { accuracyM: 8, qrPayload, scannedAt, ...fields }),
    sendQuickResponse: (sentAt, note) =>
      sendRecord('/responses', { note, preset: 'intruder', sentAt }),
    async sendResolvedSos(raisedAt) {
      const { id } = await sendRecord('/sos', { siteId: site.id, startedAt: raisedAt });
      await guard.callApi('POST', `/sos/${id}/resolve`, {
        resolvedAt: raisedAt.plus({ minutes: 4 }),
      });
    },
  };
}

export async function pickNight(page, date) {
  await pressButton(page, /^Choose a night/);
  const dateButton = page.getByRole('radio', { name: date.toFormat('cccc d LLLL yyyy') });
  await expect(page.getByRole('radiogroup')).toBeVisible();
  if (!(await dateButton.isVisible())) {
    await pressButton(page, 'Previous month');
  }
  await dateButton.click();
}

/** The list is virtualized, so a row exists only once it is near the viewport. */
export async function scrollList(page, distance) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, distance);
}
