import { denyPermission, findText, openTab, pressButton, setOnline } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { buildLongText, captureScreen } from '../support/screenshots';
import { beginHold, expireSession, fetchSosAlerts, pauseClock, raiseSos } from '../support/sos';

async function captureHold(page, buttonName, screenshotName) {
  await beginHold(page, buttonName);
  await page.clock.runFor(1100);
  await page.screenshot({ path: `screenshots/${screenshotName}-390.png` });
  await page.mouse.up();
}

test('an SOS', async ({ admin, guard, openPhone }) => {
  await admin.callApi('PATCH', '/me', { phone: '+44 7700 900101' });
  const page = await openPhone(guard);
  await expect(findText(page, 'Off shift')).toBeVisible();
  await setOnline(page, false);
  await raiseSos(page);
  await captureScreen(page, 'sos-queued');
  await setOnline(page, true);
  await expect(findText(page, 'Admins e-mailed')).toBeVisible();
  await captureScreen(page, 'sos-sent');
  const [alert] = await fetchSosAlerts(guard);
  await admin.callApi('POST', `/sos/${alert.id}/acknowledge`);
  await expect(findText(page, 'Daniel has seen it')).toBeVisible();
  await captureScreen(page, 'sos-acknowledged');
  await captureScreen(await openPhone(guard), 'sos-other-phone');
});

test('the alarm test', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openTab(page, 'Profile');
  await pressButton(page, /^Test the alarm/);
  await captureScreen(page, 'sos-test-alarm', 'Change password');
});

test('the holds', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await pauseClock(page);
  await captureHold(page, 'SOS', 'sos-hold-large');
  await openTab(page, 'Patrol');
  await page.clock.runFor(1000);
  await captureHold(page, 'SOS', 'sos-hold-floating');
  await beginHold(page, 'SOS');
  await page.clock.runFor(2100);
  await page.mouse.up();
  await captureHold(page, "Hold: I'm safe", 'sos-hold-safe');
});

test('an expired session', async ({ admin, guard, openPhone }) => {
  const name = buildLongText('Maximiliane Wolfeschlegelstein', 80);
  await admin.callApi('PATCH', '/me', { name, phone: '+44 7700 900101' });
  const page = await openPhone(guard);
  await expireSession(page);
  await captureScreen(page, 'sos-signed-out');
  await raiseSos(page);
  await captureScreen(page, 'sos-expired');
  await pressButton(page, 'Sign in again');
  await captureScreen(page, 'sos-sign-in');
});

test('no location and no saved number', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await denyPermission(page, 'location');
  await raiseSos(page);
  await captureScreen(page, 'sos-no-location');
});
