import { denyPermission, findText, startShift } from '../support/actions';
import { postShift } from '../support/api';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const HOUR_MS = 3_600_000;

test('tracking warnings', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await denyPermission(page, 'backgroundLocation');
  await startShift(page);
  await captureScreen(page, 'home-permission-missing');
  await page.evaluate(() => (window.phone.location.isEnabled = false));
  await expect(findText(page, 'GPS off')).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'home-location-off');
});

test('a shift about to end', async ({ guard, openPhone, site }) => {
  await postShift(guard, site, new Date(Date.now() - 13.8 * HOUR_MS));
  const page = await openPhone(guard);
  await expect(findText(page, /^Your shift ends in/)).toBeVisible();
  await captureScreen(page, 'home-shift-ending');
});

test('a shift that ended automatically', async ({ guard, openPhone, site }) => {
  await postShift(guard, site, new Date(Date.now() - 14.1 * HOUR_MS));
  const page = await openPhone(guard);
  await expect(findText(page, 'Your shift has ended')).toBeVisible();
  await captureScreen(page, 'home-shift-ended');
});
