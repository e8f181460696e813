import { fillField, findText, pressButton, setOnline } from '../support/actions';
import { createUser, inviteUser, postShift } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openUser, openUsers } from '../support/people';
import { buildLongText, captureScreen } from '../support/screenshots';

test('the list of users', async ({ admin, guard: _guard, openPhone, secretary, site }) => {
  await inviteUser(admin, 'guard', 'Jas Kaur', [site.id]);
  await secretary.callApi('POST', '/deletion-requests');
  const page = await openPhone(admin);
  await openUsers(page);
  await captureScreen(page, 'users');
  await page.getByLabel('Search').fill('nobody');
  await captureScreen(page, 'users-no-match');
  await setOnline(page, false);
  await pressButton(page, 'Show everyone');
  await captureScreen(page, 'users-offline');
});

test('an invited user', async ({ admin, openPhone, site }) => {
  await inviteUser(admin, 'guard', 'Jas Kaur', [site.id]);
  const page = await openPhone(admin);
  await openUser(page, 'Jas Kaur');
  await captureScreen(page, 'user-invited');
  await pressButton(page, /^Sites/);
  await captureScreen(page, 'user-sites');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Revoke invitation');
  await captureScreen(page, 'user-revoke');
});

test('an invitation with an invalid address', async ({ admin, openPhone, site: _site }) => {
  const page = await openPhone(admin);
  await openUsers(page);
  await pressButton(page, 'Invite someone');
  await fillField(page, 'E-mail', 'jas.example.com');
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'invite-user-invalid');
});

test('deactivating a guard on shift', async ({ admin, guard, openPhone, site }) => {
  await guard.callApi('PATCH', '/me', { phone: '+44 7700 900102' });
  await postShift(guard, site);
  const page = await openPhone(admin);
  await openUser(page, 'Amara Okafor');
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'user-deactivate');
  await pressButton(page, 'Deactivate now');
  await expect(findText(page, 'Reactivate')).toBeVisible();
  await captureScreen(page, 'user-deactivated');
});

test('a deletion request', async ({ admin, openPhone, secretary }) => {
  await secretary.callApi('POST', '/deletion-requests');
  const page = await openPhone(admin);
  await openUsers(page);
  await pressButton(page, /Asks for deletion/);
  await captureScreen(page, 'deletion-review');
  await pressButton(page, 'Reject');
  await captureScreen(page, 'deletion-reject');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'deletion-approve');
});

test('a user with the longest name', async ({ admin, openPhone, site }) => {
  await createUser(admin, 'guard', buildLongText('Maximiliane Wolfeschlegelstein', 80), [site.id]);
  const page = await openPhone(admin);
  await openUser(page, 'Maximiliane');
  await captureScreen(page, 'user-long-text');
});
