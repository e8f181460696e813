import {
  findText,
  openTab,
  pressButton,
  scanCheckpoint,
  setOnline,
  startShift,
} from '../support/actions';
import { fetchScans } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createIncident, openIncident } from '../support/incidents';
import { getPastTime, pickNight, startPastShift } from '../support/summary';

test("a secretary reads a past night's scans and opens its incident", async ({
  guard,
  openPhone,
  secretary,
  site,
}) => {
  const shift = await startPastShift(guard, site, getPastTime(20));
  await shift.scanCheckpoint(site.checkpoints[0], getPastTime(21, 15), { mocked: true });
  await createIncident(guard, site, { occurredAt: getPastTime(22), shiftId: shift.id });
  await shift.endShift(getPastTime(23));
  const page = await openPhone(secretary);

  await pickNight(page, getPastTime(20));
  await pressButton(page, 'Main gate, 1 scan, last at 21:15, flagged');

  await expect(findText(page, 'Simulated location')).toBeVisible();
  await pressButton(page, 'Done');
  await openIncident(page, 'Broken lock on gate 2');
});

test('the summary opens on a scan that was just made, at any hour', async ({
  guard,
  openPhone,
  secretary,
  site,
}) => {
  const guardPage = await openPhone(guard);
  await startShift(guardPage);
  await scanCheckpoint(guardPage, site.checkpoints[0].qrPayload);
  await expect.poll(() => fetchScans(guard)).toHaveLength(1);

  const page = await openPhone(secretary);

  await expect(page.getByRole('button', { name: /^Main gate, 1 scan/ })).toBeVisible();
  await expect(findText(page, /^Figures may change/)).toBeVisible();
});

test('an offline scan is in the history once, before and after it is sent', async ({
  guard,
  openPhone,
  site,
}) => {
  const page = await openPhone(guard);
  await startShift(page);
  await setOnline(page, false);
  await scanCheckpoint(page, site.checkpoints[1].qrPayload);

  await openTab(page, 'History');

  await expect(findText(page, 'To send').first()).toBeVisible();
  await setOnline(page, true);
  await expect(findText(page, 'To send')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'My history' })).toBeVisible();
  await expect(findText(page, /^Scanned \d\d:\d\d/)).toHaveCount(1);
});

test('a draft reopens from the history', async ({ guard, openPhone, site }) => {
  const page = await openPhone(guard);
  await page.evaluate(async (siteId) => {
    const { reports } = window.accountManager.account;
    await reports.updateDraft(reports.buildDraft(siteId, ''), { title: 'Open window' });
  }, site.id);
  await openTab(page, 'History');

  await pressButton(page, /^Open window/);

  await expect(page.getByRole('textbox', { name: /^Title/ })).toHaveValue('Open window');
});
