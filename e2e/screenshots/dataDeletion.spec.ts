import { findText, openTab, pressButton, startShift } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { replyWithError } from '../support/routes';
import { captureScreen } from '../support/screenshots';

async function openDataDeletion(page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Request data deletion/);
  await expect(findText(page, 'Your data')).toBeVisible();
}

test('a deletion request', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await openDataDeletion(page);
  await captureScreen(page, 'data-deletion');
  await pressButton(page, 'Request data deletion');
  await captureScreen(page, 'data-deletion-confirm');
  await pressButton(page, 'Send request');
  await captureScreen(page, 'data-deletion-requested');
});

test('a declined request', async ({ admin, guard, openPhone }) => {
  const { id } = await guard.callApi('POST', '/deletion-requests');
  await admin.callApi('POST', `/deletion-requests/${id}/reject`, {
    reason: 'You are on the rota until the end of the month.',
  });
  const page = await openPhone(guard);
  await openDataDeletion(page);
  await captureScreen(page, 'data-deletion-declined');
});

test('a request that does not load', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await page.route('**/api/deletion-requests*', replyWithError(500, 'internal_error'));
  await openDataDeletion(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'data-deletion-error');
});

test('a request that waits for unsent items', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await page.route('**/api/shifts', replyWithError(500, 'internal_error'));
  await startShift(page);
  await openDataDeletion(page);
  await captureScreen(page, 'data-deletion-unsent');
});
