import { denyPermission, openTab } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('denied full-screen alerts', async ({ admin, openPhone }) => {
  const page = await openPhone(admin);
  await denyPermission(page, 'fullScreenAlerts');
  await openTab(page, 'Profile');
  await captureScreen(page, 'on-duty-denied', 'On duty');
});
