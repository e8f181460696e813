import { findText, pressButton, scrollToText, setOnline, startShift } from '../support/actions';
import { fillQuickResponse, postSos } from '../support/alerts';
import { createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createIncident } from '../support/incidents';
import { isAlarmRinging } from '../support/sos';

const NOTE = 'Two people at the east fence';

function expectRinging(page, isRinging) {
  return expect.poll(() => isAlarmRinging(page)).toBe(isRinging);
}

test('a quick response made offline reaches the admin', async ({ admin, guard, openPhone }) => {
  const [adminPage, guardPage] = [await openPhone(admin), await openPhone(guard)];
  await startShift(guardPage);
  await setOnline(guardPage, false);
  await fillQuickResponse(guardPage, NOTE);
  await pressButton(guardPage, 'Send “Intruder seen”');
  await expect(findText(guardPage, 'Queued')).toBeVisible();

  await setOnline(guardPage, true);

  await expect(findText(adminPage, NOTE)).toBeVisible();
});

test("a quick response's acknowledgement shows on both phones", async ({
  admin,
  guard,
  openPhone,
}) => {
  const [adminPage, guardPage] = [await openPhone(admin), await openPhone(guard)];
  await startShift(guardPage);
  await fillQuickResponse(guardPage, NOTE);
  await pressButton(guardPage, 'Send “Intruder seen”');

  await pressButton(adminPage, 'Acknowledge Intruder seen from Amara Okafor');

  await expect(findText(guardPage, /^Acknowledged by Daniel Reyes/)).toBeVisible();
  await expect(findText(adminPage, NOTE)).toBeHidden();
});

test('a new SOS scrolls the dashboard to its card', async ({ admin, guard, openPhone, site }) => {
  await Promise.all(Array.from({ length: 12 }, () => createIncident(guard, site)));
  const page = await openPhone(admin);
  await scrollToText(page, 'Broken lock on gate 2');
  await expect(findText(page, 'Nobody is on shift')).not.toBeInViewport();

  await postSos(guard);

  await expect(findText(page, 'SOS: Amara Okafor')).toBeInViewport();
});

test("one admin's acknowledgement silences the other's phone", async ({
  admin,
  guard,
  openPhone,
  site,
}) => {
  const adminPage = await openPhone(admin);
  const colleaguePage = await openPhone(await createUser(admin, 'admin', 'Nora Lind', [site.id]));
  await postSos(guard);
  await expectRinging(colleaguePage, true);

  await pressButton(adminPage, 'Acknowledge');

  await expectRinging(colleaguePage, false);
  await expect(findText(colleaguePage, 'Acknowledged by Daniel Reyes')).toBeVisible();
});

test('an admin who was offline is rung on reconnecting', async ({ admin, guard, openPhone }) => {
  const page = await openPhone(admin);
  await setOnline(page, false);
  await postSos(guard);

  await setOnline(page, true);

  await expectRinging(page, true);
});

test('an admin who was offline is notified of a high-severity incident', async ({
  admin,
  guard,
  openPhone,
  site,
}) => {
  const page = await openPhone(admin);
  await setOnline(page, false);
  await createIncident(guard, site, { severity: 'high', title: 'Fire' });
  await createIncident(guard, site, { severity: 'low', title: 'Litter' });

  await setOnline(page, true);

  await expect
    .poll(() => page.evaluate(() => window.phone.notifications.visibleNotifications))
    .toMatchObject([{ body: `${site.name}: Fire`, title: 'High-severity incident' }]);
});
