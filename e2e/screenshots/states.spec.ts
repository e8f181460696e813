import { findText, openSite, openTab, pressButton, signInWithTokens } from '../support/actions';
import { postResponse } from '../support/alerts';
import { postShift } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openUser, openUsers } from '../support/people';
import { replyWith, replyWithError } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { getPastTime, pickNight, startPastShift } from '../support/summary';

const API_FAULTS = {
  error: replyWithError(500, 'internal_error'),
  loading: () => undefined,
};

for (const [state, handleRoute] of Object.entries(API_FAULTS)) {
  async function captureState(page, name, topText?) {
    if (state === 'error') {
      await expect(page.getByRole('button', { exact: true, name: 'Retry' })).toBeVisible();
    }
    await captureScreen(page, `${name}-${state}`, topText);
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
    await openTab(page, 'Manage');
    await captureState(page, 'manage-sites');
    await openUsers(page);
    await captureState(page, 'users');
  });

  test(`an admin's lists and a user, ${state}`, async ({
    admin,
    guard: _guard,
    openPhone,
    site,
  }) => {
    const page = await openPhone();
    await page.route(/\/api\/(incidents|users\/|sites\/.+\/checkpoints)/, handleRoute);
    await signInWithTokens(page, admin);
    await captureState(page, 'incident-feed', 'Incidents');
    await openSite(page, site.name);
    await captureState(page, 'site-checkpoints');
    await pressButton(page, 'Back');
    await openUser(page, 'Amara Okafor');
    await captureState(page, 'user');
  });

  test(`a past SOS, ${state}`, async ({ admin, guard, openPhone, site }) => {
    const shift = await startPastShift(guard, site, getPastTime(20));
    await shift.sendResolvedSos(getPastTime(21));
    await shift.endShift(getPastTime(22));
    const page = await openPhone(admin);
    await page.route('**/api/sos/*', handleRoute);
    await openTab(page, 'Summary');
    await pickNight(page, getPastTime(20));
    await pressButton(page, /^SOS/);
    await captureState(page, 'admin-sos-detail');
  });
}

test('an unknown user', async ({ admin, guard, openPhone }) => {
  const page = await openPhone(admin);
  await page.route(`**/api/users/${guard.id}`, replyWithError(404, 'not_found'));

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
});

test('a quick response for a deleted site', async ({ admin, guard, openPhone, site }) => {
  const shift = await postShift(guard, site);
  await admin.callApi('DELETE', `/sites/${site.id}`);
  const response = await postResponse(guard, shift, 'fire');
  const page = await openPhone(admin);
  await expect(findText(page, 'No sites yet')).toBeVisible();
  await expect(findText(page, 'Fire/smoke: Amara Okafor')).toBeVisible();
  await captureScreen(page, 'dashboard-no-sites-alert');
  // Every admin sees it, so it would show in the other screenshots.
  await admin.callApi('POST', `/responses/${response.id}/acknowledge`);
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
