import { findText, openTab, pressButton, setOnline } from '../support/actions';
import { fetchMail } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  beginHold,
  confirmSafety,
  fetchSosAlerts,
  isAlarmRinging,
  pauseClock,
  raiseSos,
} from '../support/sos';

const CARD_TITLE = 'SOS: Amara Okafor';

async function fetchSosSubjects(admin) {
  const subjects = (await fetchMail(admin.email)).map(({ subject }) => subject);
  return subjects.filter((subject) => subject.startsWith('SOS:'));
}

async function expectAdminAlerted(admin, adminPage) {
  await expect(findText(adminPage, CARD_TITLE)).toBeVisible();
  await expect
    .poll(() => adminPage.evaluate(() => window.phone.notifications.visibleNotifications))
    .toMatchObject([{ kind: 'alarm', title: CARD_TITLE }]);
  await expect
    .poll(() => fetchSosSubjects(admin))
    .toEqual([expect.stringContaining('Amara Okafor at Harbour Yard')]);
}

test.describe('Check 6: SOS online', () => {
  test('an SOS rings, and the admin gets an e-mail, a push and an active alert', async ({
    admin,
    guard,
    openPhone,
  }) => {
    const adminPage = await openPhone(admin);
    const guardPage = await openPhone(guard);

    await raiseSos(guardPage);

    expect(await isAlarmRinging(guardPage)).toBe(true);
    await expectAdminAlerted(admin, adminPage);
    await expect(findText(guardPage, 'Admins e-mailed')).toBeVisible();
    expect(await fetchSosAlerts(admin)).toMatchObject([{ lat: 51.5062, state: 'active' }]);
  });
});

test.describe('Check 7: SOS offline', () => {
  test('an offline SOS rings at once, and arrives after reconnecting', async ({
    admin,
    guard,
    openPhone,
  }) => {
    const adminPage = await openPhone(admin);
    const guardPage = await openPhone(guard);
    await setOnline(guardPage, false);

    await raiseSos(guardPage);

    expect(await isAlarmRinging(guardPage)).toBe(true);
    await expect(findText(guardPage, 'SOS queued, no network')).toBeVisible();
    expect(await fetchSosAlerts(admin)).toEqual([]);

    await setOnline(guardPage, true);

    await expectAdminAlerted(admin, adminPage);
    expect(await fetchSosAlerts(admin)).toMatchObject([{ offline: true, state: 'active' }]);
  });
});

test('a 1.5-second hold does nothing', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await pauseClock(page);

  await beginHold(page, 'SOS');
  await page.clock.runFor(1500);
  await page.mouse.up();
  await page.clock.runFor(2000);

  // The one vibration shows that the hold began.
  expect(await page.evaluate(() => window.phone.device.vibrations)).toEqual(['impact']);
  expect(await isAlarmRinging(page)).toBe(false);
  expect(await fetchSosAlerts(guard)).toEqual([]);
});

test("acknowledging leaves the guard's alarm ringing", async ({ admin, guard, openPhone }) => {
  const adminPage = await openPhone(admin);
  const guardPage = await openPhone(guard);
  await raiseSos(guardPage);

  await pressButton(adminPage, 'Acknowledge');

  await expect(findText(guardPage, 'Daniel has seen it')).toBeVisible();
  expect(await isAlarmRinging(guardPage)).toBe(true);
});

test("holding I'm safe stops the alarm and clears the dashboard", async ({
  admin,
  guard,
  openPhone,
}) => {
  const adminPage = await openPhone(admin);
  const guardPage = await openPhone(guard);
  await openTab(guardPage, 'Profile');
  await raiseSos(guardPage);
  await expect(findText(adminPage, CARD_TITLE)).toBeVisible();

  await confirmSafety(guardPage);

  expect(await isAlarmRinging(guardPage)).toBe(false);
  await expect(findText(adminPage, CARD_TITLE)).toBeHidden();
});

test('a queued SOS rings again after a restart', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await setOnline(page, false);
  await raiseSos(page);

  await page.reload();

  await expect(findText(page, 'SOS queued, no network')).toBeVisible();
  expect(await isAlarmRinging(page)).toBe(true);
});

test('an SOS is resolved from another phone', async ({ guard, openPhone }) => {
  const firstPage = await openPhone(guard);
  await raiseSos(firstPage);

  await confirmSafety(await openPhone(guard));

  await expect.poll(() => isAlarmRinging(firstPage)).toBe(false);
});
