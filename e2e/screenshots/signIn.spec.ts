import { fillField, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('sign-in and code', async ({ guard, openPhone }) => {
  const page = await openPhone();
  await captureScreen(page, 'sign-in');
  await fillField(page, 'E-mail', guard.email);
  await fillField(page, 'Password', 'not the password');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-wrong-password');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Invited? Enter your code');
  await pressButton(page, 'Set password and sign in');
  await captureScreen(page, 'enter-code-invalid');
});
