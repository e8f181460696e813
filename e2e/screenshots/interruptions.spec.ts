import {
  findText,
  openTab,
  pressButton,
  setOnline,
  showCode,
  startShift,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { confirmSafety, raiseSos } from '../support/sos';

test('a session that expires on shift', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await startShift(page);
  await page.evaluate(() => window.accountManager.account.session.setTokens(null));
  await captureScreen(page, 'sign-in-on-shift');
  await pressButton(page, 'End shift');
  await captureScreen(page, 'sign-in-end-shift');
  await pressButton(page, 'End shift now');
  await expect(findText(page, /^You were signed out\. Anything unsent/)).toBeVisible();
});

test("I'm safe with no network", async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openTab(page, 'Profile');
  await raiseSos(page);
  await expect(findText(page, 'Waiting for an admin')).toBeVisible();
  await setOnline(page, false);
  await confirmSafety(page);
  await captureScreen(page, 'sos-ended-offline');
  await expect(findText(page, /^SOS ended on this phone/)).toBeHidden();
  await captureScreen(page, 'sign-out-sos-unsent', 'Sign out');
});

test('a new label with no network', async ({ admin, guard, openPhone, site }) => {
  const page = await openPhone(guard);
  await startShift(page);
  await setOnline(page, false);
  const checkpoint = await admin.callApi('POST', `/sites/${site.id}/checkpoints`, {
    name: 'Fuel store',
  });
  await showCode(page, checkpoint.qrPayload);
  await expect(findText(page, "Can't be checked without a signal")).toBeVisible();
  await captureScreen(page, 'scan-unverified');
});
