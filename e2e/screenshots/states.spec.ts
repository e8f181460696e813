import {
  findText,
  openSite,
  openTab,
  pressButton,
  signInWithTokens,
  startShift,
} from '../support/actions';
import { postResponse } from '../support/alerts';
import { postShift } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openUser, openUsers } from '../support/people';
import { replyWith } from '../support/routes';
import { captureScreen } from '../support/screenshots';

const API_FAULTS = {
  error: replyWith(500, { errorCode: 'internal_error', message: '' }),
  loading: () => undefined,
};

for (const [state, handleRoute] of Object.entries(API_FAULTS)) {
  async function captureState(page, name) {
    if (state === 'error') {
      await expect(page.getByRole('button', { exact: true, name: 'Retry' })).toBeVisible();
    }
    await captureScreen(page, `${name}-${state}`);
  }

  test(`a guard's tabs, ${state}`, async ({ guard, openPhone }) => {
    const page = await openPhone();
    await page.route('**/api/**', handleRoute);
    await signInWithTokens(page, guard);
    await captureState(page, 'home');
    for (const tabName of ['Patrol', 'History', 'Profile']) {
      await openTab(page, tabName);
      await captureState(page, tabName.toLowerCase());
    }
  });

  test(`an admin's tabs, ${state}`, async ({ admin, openPhone }) => {
    const page = await openPhone();
    await page.route('**/api/**', handleRoute);
    await signInWithTokens(page, admin);
    await captureState(page, 'dashboard');
    await openUsers(page);
    await captureState(page, 'users');
  });
}

test('a refused quick response', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await startShift(page);
  await page.route('**/api/responses', replyWith(422, { errorCode: 'outside_shift', message: '' }));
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

test('an unknown user', async ({ admin, guard, openPhone }) => {
  const page = await openPhone(admin);
  await page.route(
    `**/api/users/${guard.id}`,
    replyWith(404, { errorCode: 'not_found', message: '' }),
  );

  await openUser(page, 'Amara Okafor');

  await expect(findText(page, 'Not available')).toBeVisible();
  await captureScreen(page, 'user-unknown');
});

test('a deletion request whose user does not load', async ({ admin, guard, openPhone }) => {
  await guard.callApi('POST', '/deletion-requests');
  const page = await openPhone(admin);
  await page.route(`**/api/users/${guard.id}`, API_FAULTS.error);
  await openUsers(page);
  await pressButton(page, /Asks for deletion/);
  await expect(findText(page, 'Could not load this')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await captureScreen(page, 'deletion-review-error');
});

test("a site's figure that does not load", async ({ admin, openPhone, site }) => {
  const page = await openPhone(admin);
  await page.route(/completion/, API_FAULTS.error);
  await openSite(page, site.name);
  await expect(findText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'site-figure-error');
  await page.unroute(/completion/);
  await pressButton(page, /^Retry loading/);
  await expect(findText(page, '0/3')).toBeVisible();
});

test('a quick response for a deleted site', async ({ admin, guard, openPhone, site }) => {
  const shift = await postShift(guard, site);
  await admin.callApi('DELETE', `/sites/${site.id}`);
  await postResponse(guard, shift, 'fire');
  const page = await openPhone(admin);
  await expect(findText(page, 'No sites yet')).toBeVisible();
  await expect(findText(page, 'Fire/smoke: Amara Okafor')).toBeVisible();
  await captureScreen(page, 'dashboard-no-sites-alert');
  // Every admin sees it, so it would show in the other screenshots.
  const { items } = await admin.callApi('GET', '/responses?isOpen=true');
  await admin.callApi('POST', `/responses/${items[0].id}/acknowledge`);
});

test('a checkpoint and a site deleted while open', async ({ admin, openPhone, site }) => {
  const page = await openPhone(admin);
  await openSite(page, site.name);
  await pressButton(page, /Main gate/);

  await admin.callApi('DELETE', `/checkpoints/${site.checkpoints[0].id}`);
  await expect(findText(page, 'Not available')).toBeVisible();
  await captureScreen(page, 'checkpoint-deleted');

  await pressButton(page, 'Back');
  await admin.callApi('DELETE', `/sites/${site.id}`);
  await expect(findText(page, 'Not available')).toBeVisible();
  await captureScreen(page, 'site-deleted');
});

// `openPhone` is not used, because it fails the test on the error that React logs.
test('a screen that crashes', async ({ guard, page }) => {
  await page.route('**/api/sites', replyWith(200, [null]));
  await page.goto(process.env.E2E_PREVIEW_URL);

  await signInWithTokens(page, guard);

  await expect(findText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});
