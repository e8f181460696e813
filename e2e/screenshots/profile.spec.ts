import {
  fillField,
  findText,
  openTab,
  pressButton,
  setOnline,
  startShift,
} from '../support/actions';
import { PASSWORD } from '../support/api';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('the name and phone', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await pressButton(page, /^Name and phone/);
  await captureScreen(page, 'profile-form');
  await fillField(page, 'Phone number', 'ask Daniel');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-form-invalid');
  await pressButton(page, 'Back');
  await captureScreen(page, 'profile-form-unsaved');
});

test('a password change', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openTab(page, 'Profile');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password');
  await fillField(page, 'Current password', 'not the password');
  await fillField(page, 'New password', 'a new long password');
  await pressButton(page, 'Save password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'change-password-refused');
  await fillField(page, 'Current password', PASSWORD);
  await pressButton(page, 'Save password');
  await expect(findText(page, 'Password changed')).toBeVisible();
  await captureScreen(page, 'change-password-done');
});

test('sign-out with unsent items', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await expect(findText(page, '3 checkpoints')).toBeVisible();
  await setOnline(page, false);
  await startShift(page);
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-unsent');
});
