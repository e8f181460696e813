import { fillField, findText, pressButton, setOnline, startShift } from '../support/actions';
import { postSos } from '../support/alerts';
import { createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { checkRinging } from '../support/sos';

function expectRinging(page, isRinging) {
  return expect.poll(() => checkRinging(page)).toBe(isRinging);
}

test('a quick response made offline reaches the admin, and the guard sees the acknowledgement', async ({
  admin,
  guard,
  openPhone,
}) => {
  const adminPage = await openPhone(admin);
  const guardPage = await openPhone(guard);
  await startShift(guardPage);
  await setOnline(guardPage, false);
  await pressButton(guardPage, 'Quick response');
  await guardPage.getByRole('radio', { name: 'Intruder seen' }).click();
  await fillField(guardPage, 'Note (optional)', 'Two people at the east fence');
  await pressButton(guardPage, 'Send “Intruder seen”');
  await expect(findText(guardPage, 'Queued')).toBeVisible();

  await setOnline(guardPage, true);
  await expect(findText(adminPage, 'Two people at the east fence')).toBeVisible();
  await pressButton(adminPage, 'Acknowledge Intruder seen from Amara Okafor');

  await expect(findText(guardPage, /^Acknowledged by Daniel Reyes/)).toBeVisible();
  await expect(findText(adminPage, 'Two people at the east fence')).toBeHidden();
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
