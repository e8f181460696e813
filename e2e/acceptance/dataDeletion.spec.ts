import { fillField, findText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openUsers } from '../support/people';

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
