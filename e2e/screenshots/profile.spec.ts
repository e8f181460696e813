import { openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('profile', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await pressButton(page, /^Name and phone/);
  await captureScreen(page, 'profile-form');
});
