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
import { replyWith } from '../support/routes';
import { captureScreen } from '../support/screenshots';

test('an invalid phone number', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openTab(page, 'Profile');
  await pressButton(page, /^Name and phone/);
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

test('a deletion request that does not load', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await page.route(
    '**/api/deletion-requests*',
    replyWith(500, { errorCode: 'internal_error', message: '' }),
  );
  await openTab(page, 'Profile');
  await pressButton(page, 'Request data deletion');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'data-deletion-error');
});

test('a deletion request with unsent items', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openTab(page, 'Profile');
  await pressButton(page, 'Request data deletion');
  await expect(findText(page, 'Your data')).toBeVisible();
  await pressButton(page, 'Request data deletion');
  await expect(findText(page, 'Delete your data?')).toBeVisible();
  await captureScreen(page, 'data-deletion-confirm');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await setOnline(page, false);
  await openTab(page, 'Home');
  await startShift(page);
  await openTab(page, 'Profile');
  await pressButton(page, 'Request data deletion');
  await captureScreen(page, 'data-deletion-unsent');
});
