import { findText, openTab, setOnline, startShift } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { signInDuringSos } from '../support/sos';

test("another user's sign-in during an SOS", async ({ guard, openPhone, secretary }) => {
  const page = await openPhone(guard);
  await signInDuringSos(page, secretary);
  await expect(findText(page, /^An SOS is open/)).toBeVisible();
  await captureScreen(page, 'sign-in-sos-open');
});

test('sign-out with full storage', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await expect(findText(page, 'Off shift')).toBeVisible();
  await setOnline(page, false);
  await page.evaluate(() => (window.phone.storage.isFull = true));
  await startShift(page);
  await openTab(page, 'Profile');
  await captureScreen(page, 'sign-out-storage-full', 'Sign out');
});
