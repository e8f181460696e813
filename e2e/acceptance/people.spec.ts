import { findText, pressButton, startShift } from '../support/actions';
import { inviteUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openUser, openUsers } from '../support/people';

test('search narrows the list', async ({ admin, guard, openPhone, secretary: _secretary }) => {
  const page = await openPhone(admin);
  await openUsers(page);
  await expect(findText(page, 'Mei Chen')).toBeVisible();

  await page.getByLabel('Search').fill(guard.email);

  await expect(findText(page, 'Mei Chen')).toBeHidden();
  await expect(findText(page, 'Amara Okafor')).toBeVisible();
});

test('Show everyone ends a search with no match', async ({ admin, guard: _guard, openPhone }) => {
  const page = await openPhone(admin);
  await openUsers(page);
  await page.getByLabel('Search').fill('nobody');

  await pressButton(page, 'Show everyone');

  await expect(findText(page, 'Amara Okafor')).toBeVisible();
});

test("an invitation starts with the admin's only site", async ({ admin, openPhone, site }) => {
  const page = await openPhone(admin);
  await expect(findText(page, 'No open incidents')).toBeVisible();
  await openUsers(page);

  await pressButton(page, 'Invite someone');

  await expect(page.getByRole('checkbox', { name: site.name })).toBeChecked();
});

test('leaving an invitation with a changed role asks first', async ({ admin, openPhone }) => {
  const page = await openPhone(admin);
  await openUsers(page);
  await pressButton(page, 'Invite someone');
  await page.getByRole('radio', { name: 'Secretary' }).click();

  await pressButton(page, 'Back');

  await expect(findText(page, 'Discard changes?')).toBeVisible();
});

test('a revoked invitation leaves the list', async ({ admin, openPhone, site }) => {
  await inviteUser(admin, 'guard', 'Jas Kaur', [site.id]);
  const page = await openPhone(admin);
  await openUser(page, 'Jas Kaur');

  await pressButton(page, 'Revoke invitation');
  await pressButton(page, 'Revoke');

  await expect(findText(page, 'Daniel Reyes')).toBeVisible();
  await expect(findText(page, 'Jas Kaur')).toBeHidden();
});

test('deactivation signs the guard out at once', async ({ admin, guard, openPhone }) => {
  const [adminPage, guardPage] = [await openPhone(admin), await openPhone(guard)];
  await startShift(guardPage);
  await openUser(adminPage, 'Amara Okafor');

  await pressButton(adminPage, 'Deactivate');
  await pressButton(adminPage, 'Deactivate now');

  await expect(findText(guardPage, /^You were signed out/)).toBeVisible();
});
