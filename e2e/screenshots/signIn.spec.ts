import {
  fillField,
  findText,
  pressButton,
  setOnline,
  signInWithPassword,
} from '../support/actions';
import { PASSWORD } from '../support/api';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('a failed sign-in', async ({ guard, openPhone }) => {
  const page = await openPhone();
  await captureScreen(page, 'sign-in');
  await signInWithPassword(page, guard.email, 'not the password');
  await expect(findText(page, 'Incorrect e-mail or password')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-password');
  await setOnline(page, false);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-offline');
  await setOnline(page, true);
  await page.route('**/api/auth/login', () => undefined);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-busy');
});

test('a password reset', async ({ guard, openPhone }) => {
  const page = await openPhone();
  await fillField(page, 'E-mail', guard.email);
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'E-mail me a code');
  await fillField(page, 'Code', 'ABCD2345');
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Set password and sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'enter-code-refused');
});

test('an empty invitation form', async ({ openPhone }) => {
  const page = await openPhone();
  await pressButton(page, 'Invited? Enter your code');
  await pressButton(page, 'Set password and sign in');
  await captureScreen(page, 'enter-code-invalid');
});
