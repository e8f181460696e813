import { denyPermission, findText, openTab } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('denied full-screen alerts', async ({ admin, openPhone }) => {
  const page = await openPhone(admin);
  await denyPermission(page, 'fullScreenAlerts');
  await openTab(page, 'Profile');
  await findText(page, 'Full-screen alerts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'on-duty-denied');
});
