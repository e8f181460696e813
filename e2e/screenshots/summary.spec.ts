import {
  findText,
  openTab,
  pressButton,
  scanCheckpoint,
  setOnline,
  startShift,
} from '../support/actions';
import { createUser, fetchScans, signInDemoUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createLongTextShift } from '../support/longTextShift';
import { captureScreen } from '../support/screenshots';
import { DAYTIME_HOUR, getPastTime, NIGHT_HOUR, pickNight, setSiteHour } from '../support/summary';

test('the summary of a demo night', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoUser('mei'));
  await pressButton(page, /^Choose a night/);
  await captureScreen(page, 'summary-calendar');
  await pressButton(page, 'Go to tonight');
  await captureScreen(page, 'summary-tonight');
  await pressButton(page, 'Previous night');
  await captureScreen(page, 'summary');
  await captureScreen(page, 'summary-events', 'SOS and quick responses');
});

test('the summary of a night with no activity, online and offline', async ({
  admin,
  openPhone,
  secretary,
  site,
}) => {
  await setSiteHour(admin, site, NIGHT_HOUR);
  const page = await openPhone(secretary);
  await captureScreen(page, 'summary-empty', 'Checkpoint');
  await setOnline(page, false);
  await openTab(page, 'Profile');
  await openTab(page, 'Summary');
  await captureScreen(page, 'summary-offline', /^Showing what was saved/);
});

test('the summary in the daytime', async ({ admin, guard, openPhone, secretary, site }) => {
  await setSiteHour(admin, site, DAYTIME_HOUR);
  const guardPage = await openPhone(guard);
  await startShift(guardPage);
  await scanCheckpoint(guardPage, site.checkpoints[0].qrPayload);
  await expect.poll(() => fetchScans(guard)).toHaveLength(1);
  const page = await openPhone(secretary);
  await captureScreen(page, 'summary-upcoming');
  await captureScreen(page, 'summary-upcoming-table', 'Tonight');
});

test('a secretary with no site', async ({ admin, openPhone }) => {
  const page = await openPhone(await createUser(admin, 'secretary', 'Mei Chen', []));
  await expect(findText(page, 'No site assigned')).toBeVisible();
  await captureScreen(page, 'summary-no-site');
});

test('the summary while loading and failed', async ({ openPhone, secretary }) => {
  const page = await openPhone(secretary);
  await expect(page.getByRole('img', { name: /checked$/ })).toBeVisible();
  await page.route('**/summary?*', () => undefined);
  await pressButton(page, 'Previous night');
  await captureScreen(page, 'summary-loading');
  await setOnline(page, false);
  await pressButton(page, 'Previous night');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'summary-error');
});

test('the summary with the longest text', async ({ admin, openPhone, site }) => {
  await createLongTextShift(admin, site);
  const page = await openPhone(admin);
  await openTab(page, 'Summary');
  await pickNight(page, getPastTime(20));
  await captureScreen(page, 'summary-long-text');
  await pressButton(page, /^North perimeter/);
  await captureScreen(page, 'summary-scans');
  await pressButton(page, 'Done');
  await captureScreen(page, 'summary-long-events', 'SOS and quick responses');
  await captureScreen(page, 'summary-long-shift', 'Shifts');
  await captureScreen(page, 'summary-daytime', 'Daytime');
});
