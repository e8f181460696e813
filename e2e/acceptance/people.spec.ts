import { fillField, findText, openTab, pressButton, startShift } from '../support/actions';
import { fetchMail, generateEmail, PASSWORD } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openUser, openUsers } from '../support/people';

const NEW_PASSWORD = 'a brand new password';

async function signIn(page, email, password) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

test.describe('Users', () => {
  test('search narrows the list', async ({ admin, guard, openPhone, secretary: _secretary }) => {
    const page = await openPhone(admin);
    await openUsers(page);
    await expect(findText(page, 'Mei Chen')).toBeVisible();

    await page.getByLabel('Search').fill(guard.email);

    await expect(findText(page, 'Mei Chen')).toBeHidden();
    await expect(findText(page, 'Amara Okafor')).toBeVisible();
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
    await admin.callApi('POST', '/users', {
      email: generateEmail('jas'),
      name: 'Jas Kaur',
      role: 'guard',
      siteIds: [site.id],
    });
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
});

test.describe('Passwords', () => {
  test('an e-mailed code sets a new one', async ({ guard, openPhone }) => {
    const page = await openPhone();
    await pressButton(page, 'Forgot password?');
    await fillField(page, 'E-mail', guard.email);
    await pressButton(page, 'E-mail me a code');
    await expect
      .poll(async () => (await fetchMail(guard.email))[0]?.subject)
      .toMatch('password code');
    const [mail] = await fetchMail(guard.email);

    await fillField(page, 'Code', mail.text.match(/^\w{8}\s*$/m)[0]);
    await fillField(page, 'New password', NEW_PASSWORD);
    await pressButton(page, 'Set password and sign in');

    await expect(findText(page, 'Off shift')).toBeVisible();
  });

  test('a changed one signs in', async ({ guard, openPhone }) => {
    const page = await openPhone(guard);
    await openTab(page, 'Profile');
    await pressButton(page, 'Change password');
    await fillField(page, 'Current password', PASSWORD);
    await fillField(page, 'New password', NEW_PASSWORD);
    await pressButton(page, 'Save password');
    await pressButton(page, 'Sign out');
    await pressButton(page, 'Sign out');

    await signIn(page, ` ${guard.email.toUpperCase()} `, NEW_PASSWORD);

    await expect(findText(page, 'Off shift')).toBeVisible();
  });
});

test.describe('Data deletion', () => {
  async function requestDeletion(guardPage, adminPage) {
    await openTab(guardPage, 'Profile');
    await pressButton(guardPage, 'Request data deletion');
    await expect(findText(guardPage, 'Your data')).toBeVisible();
    await pressButton(guardPage, 'Request data deletion');
    await pressButton(guardPage, 'Send request');
    await openUsers(adminPage);
    await pressButton(adminPage, /Asks for deletion\. 30 days left/);
  }

  test('approval clears the account from the phone', async ({ admin, guard, openPhone }) => {
    const [adminPage, guardPage] = [await openPhone(admin), await openPhone(guard)];
    await requestDeletion(guardPage, adminPage);

    await pressButton(adminPage, 'Approve');
    await pressButton(adminPage, 'Delete their data');

    await expect
      .poll(() => guardPage.evaluate(() => JSON.stringify(sessionStorage)))
      .not.toContain(guard.id);
  });

  test('the guard reads the reason for a rejection', async ({ admin, guard, openPhone }) => {
    const [adminPage, guardPage] = [await openPhone(admin), await openPhone(guard)];
    await requestDeletion(guardPage, adminPage);

    await pressButton(adminPage, 'Reject');
    await fillField(adminPage, 'Reason', 'An inquiry is still open');
    await pressButton(adminPage, 'Reject request');

    await expect(findText(guardPage, 'An inquiry is still open')).toBeVisible();
  });
});
