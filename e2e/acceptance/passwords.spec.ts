import { fillField, findText, openTab, pressButton, signInWithPassword } from '../support/actions';
import { extractVerificationCode, fetchMail, PASSWORD } from '../support/api';
import { expect, test } from '../support/fixtures';

const NEW_PASSWORD = 'a brand new password';

test('an e-mailed code sets a new password', async ({ guard, openPhone }) => {
  const page = await openPhone();
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'E-mail', guard.email);
  await pressButton(page, 'E-mail me a code');
  await expect
    .poll(async () => (await fetchMail(guard.email))[0]?.subject)
    .toMatch('password code');
  const [mail] = await fetchMail(guard.email);

  await fillField(page, 'Code', extractVerificationCode(mail));
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Set password and sign in');

  await expect(findText(page, 'Off shift')).toBeVisible();
});

test('a changed password signs in', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openTab(page, 'Profile');
  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out');

  await signInWithPassword(page, ` ${guard.email.toUpperCase()} `, NEW_PASSWORD);

  await expect(findText(page, 'Off shift')).toBeVisible();
});
