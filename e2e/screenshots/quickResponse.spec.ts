import { findText, pressButton, setOnline, startShift } from '../support/actions';
import { fillQuickResponse } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { replyWithError } from '../support/routes';
import { captureScreen } from '../support/screenshots';

test("a guard's quick response", async ({ admin, guard, openPhone }) => {
  const page = await openPhone(guard);
  await startShift(page);
  await fillQuickResponse(page, 'Two people at the east fence');
  await captureScreen(page, 'quick-response-sheet');
  await setOnline(page, false);
  await pressButton(page, 'Send “Intruder seen”');
  await captureScreen(page, 'quick-response-queued');
  await setOnline(page, true);
  await expect(findText(page, 'Waiting for an admin')).toBeVisible();
  await captureScreen(page, 'quick-response-sent');
  const { items } = await admin.callApi('GET', '/responses');
  await admin.callApi('POST', `/responses/${items[0].id}/acknowledge`);
  await expect(findText(page, /^Acknowledged by/)).toBeVisible();
  await captureScreen(page, 'quick-response-acknowledged');
});

test('a refused quick response', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await startShift(page);
  await page.route('**/api/responses', replyWithError(422, 'outside_shift'));
  await page.setViewportSize({ height: 568, width: 320 });

  // A mouse click would focus the tile, and the browser would scroll back to it as the sheet closes.
  const tile = page.getByRole('button', { name: 'Quick response' });
  await tile.scrollIntoViewIfNeeded();
  await tile.dispatchEvent('click');
  await page.getByRole('radio', { name: 'Medical help needed' }).click();
  await pressButton(page, /^Send/);

  await expect(findText(page, 'Failed')).toBeInViewport();
  await captureScreen(page, 'quick-response-failed');
});
