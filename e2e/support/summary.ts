/** Arranges and opens nights, whatever the time of the test run. */
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { DateTime } from 'luxon';

import { pressButton } from './actions';
import { postShift, SITE_TIMEZONE } from './api';

// Read once, so that all times are on one date even if midnight passes during a test.
const PAST_DATE = DateTime.now().setZone(SITE_TIMEZONE).minus({ days: 2 });

export const NIGHT_HOUR = 2;
export const DAYTIME_HOUR = 12;

/** Moves `site` to a time zone where the hour is now `hour`, so no test crosses 08:00 or 18:00. */
export function setSiteHour(admin, site, hour) {
  // The Etc zones have an inverted sign: Etc/GMT+5 is 5 hours behind UTC.
  const hoursBehindUtc = (DateTime.utc().hour - hour + 24) % 24;
  const timezone =
    hoursBehindUtc <= 12 ? `Etc/GMT+${hoursBehindUtc}` : `Etc/GMT-${24 - hoursBehindUtc}`;
  return admin.callApi('PATCH', `/sites/${site.id}`, { timezone });
}

/** A time on the date two days ago, in SITE_TIMEZONE. */
export function getPastTime(hour, minute = 0) {
  return PAST_DATE.set({ hour, minute, second: 0 });
}

/** Sends a shift's records late, as a phone that was offline would. The methods take Luxon times. */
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
