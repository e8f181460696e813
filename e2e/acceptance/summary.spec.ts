import { findText, pressButton, scanCheckpoint, startShift } from '../support/actions';
import { fetchScans } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createIncident, openIncident } from '../support/incidents';
import {
  DAYTIME_HOUR,
  getPastTime,
  NIGHT_HOUR,
  pickNight,
  setSiteHour,
  startPastShift,
} from '../support/summary';

test("a secretary reads why a past night's scan is flagged", async ({
  guard,
  openPhone,
  secretary,
  site,
}) => {
  const shift = await startPastShift(guard, site, getPastTime(20));
  await shift.scanCheckpoint(site.checkpoints[0], getPastTime(21, 15), { mocked: true });
  await shift.endShift(getPastTime(23));
  const page = await openPhone(secretary);

  await pickNight(page, getPastTime(20));
  await pressButton(page, 'Main gate, 1 scan, last at 21:15, flagged');

  await expect(findText(page, 'Simulated location')).toBeVisible();
});

test("a secretary opens a past night's incident", async ({ guard, openPhone, secretary, site }) => {
  const incident = await createIncident(guard, site, { occurredAt: getPastTime(22) });
  const page = await openPhone(secretary);

  await pickNight(page, getPastTime(20));
  await openIncident(page, incident.title);

  await expect(findText(page, incident.description)).toBeVisible();
});

for (const { expectedCompletion, hour, period } of [
  { expectedCompletion: '1/3', hour: NIGHT_HOUR, period: 'at night' },
  { expectedCompletion: '0/3', hour: DAYTIME_HOUR, period: 'in the daytime' },
]) {
  test(`the summary opens on a scan just made ${period}`, async ({
    admin,
    guard,
    openPhone,
    secretary,
    site,
  }) => {
    await setSiteHour(admin, site, hour);
    const guardPage = await openPhone(guard);
    await startShift(guardPage);
    await scanCheckpoint(guardPage, site.checkpoints[0].qrPayload);
    await expect.poll(() => fetchScans(guard)).toHaveLength(1);

    const page = await openPhone(secretary);

    await expect(page.getByRole('button', { name: /^Main gate, 1 scan/ })).toBeVisible();
    await expect(findText(page, expectedCompletion)).toBeVisible();
    await expect(findText(page, /^Figures may change/)).toBeVisible();
  });
}
