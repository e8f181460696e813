import {
  fillField,
  findText,
  openTab,
  pressButton,
  setOnline,
  startShift,
} from '../support/actions';
import { PASSWORD } from '../support/api';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { raiseSos } from '../support/sos';

test("another user's sign-in during an SOS", async ({ guard, openPhone, secretary }) => {
  const page = await openPhone(guard);
  await expect(findText(page, 'Off shift')).toBeVisible();
  await page.evaluate(() => window.accountManager.account.session.setTokens(null));
  await raiseSos(page);
  await pressButton(page, 'Sign in again');
  await fillField(page, 'E-mail', secretary.email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(findText(page, /^An SOS is open/)).toBeVisible();
  await captureScreen(page, 'sign-in-sos-open');
});

test('sign-out on a full phone', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await expect(findText(page, 'Off shift')).toBeVisible();
  await setOnline(page, false);
  await page.evaluate(() => (window.phone.storage.isFull = true));
  await startShift(page);
  await openTab(page, 'Profile');
  await findText(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sign-out-storage-full');
});
