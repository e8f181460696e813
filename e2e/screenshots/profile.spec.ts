import { openTab, pressButton, setOnline, startShift } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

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
