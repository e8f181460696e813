import { openTab, pressButton, setOnline, startShift } from '../support/actions';
import { createUser, generateEmail } from '../support/api';
import { test } from '../support/fixtures';
import { openUsers } from '../support/people';
import { buildLongText, captureScreen } from '../support/screenshots';

test('users', async ({ admin, guard, openPhone, secretary, site }) => {
  await admin.callApi('POST', '/users', {
    email: generateEmail('jas'),
    name: 'Jas Kaur',
    role: 'guard',
    siteIds: [site.id],
  });
  await guard.callApi('PATCH', '/me', { phone: '+44 7700 900102' });
  await startShift(await openPhone(guard));
  await secretary.callApi('POST', '/deletion-requests');
  const page = await openPhone(admin);
  await openUsers(page);
  await captureScreen(page, 'users');
  await pressButton(page, /Jas Kaur/);
  await captureScreen(page, 'user-invited');
  await pressButton(page, /^Sites/);
  await captureScreen(page, 'user-sites');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, /Amara Okafor/);
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'user-deactivate');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, /Asks for deletion/);
  await captureScreen(page, 'deletion-review');
  await pressButton(page, 'Reject');
  await captureScreen(page, 'deletion-reject');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await page.getByLabel('Search').fill('nobody');
  await captureScreen(page, 'users-no-match');
});

test('a user with the longest name', async ({ admin, openPhone, site }) => {
  await createUser(admin, 'guard', buildLongText('Maximiliane Wolfeschlegelstein', 80), [site.id]);
  const page = await openPhone(admin);
  await openUsers(page);
  await pressButton(page, /Maximiliane/);
  await captureScreen(page, 'user-long-text');
});

test('profile', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await pressButton(page, /^Name and phone/);
  await captureScreen(page, 'profile-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Request data deletion');
  await captureScreen(page, 'data-deletion');
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Send request');
  await captureScreen(page, 'data-deletion-requested');
  await pressButton(page, 'Back');
  await setOnline(page, false);
  await openTab(page, 'Home');
  await startShift(page);
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-unsent');
});
