import { findText, pressButton, setOnline, signInWithTokens } from '../support/actions';
import { postSos } from '../support/alerts';
import { createSite, createUser, signInDemoUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { buildLongText, captureScreen } from '../support/screenshots';
import { createTrackedShift } from '../support/tracking';

test('guards on shift', async ({ admin, openPhone, site }) => {
  const otherSite = await createSite(admin, 'Mill Court');
  const page = await openPhone(admin);
  await expect(findText(page, 'Nobody is on shift')).toBeVisible();
  await captureScreen(page, 'guards-empty');
  const shifts = [
    ['Amara Okafor', site, [{ lat: 51.5068, lng: 0.024 }]],
    ['Jas Kaur', otherSite, [{ ageMinutes: 7, battery: 0.12, lat: 51.506, lng: 0.0212 }]],
    ['Tomas Berg', site, [{ ageMinutes: 1, battery: 0.64, lat: 51.5074, lng: 0.0224 }]],
    [buildLongText('Wolfgang Featherstonehaugh', 80), site, [{ battery: null }]],
  ];
  for (const [name, guardSite, pings] of shifts) {
    const guard = await createUser(admin, 'guard', name, [guardSite.id]);
    await guard.callApi('PATCH', '/me', { phone: '+44 7700 900103' });
    await createTrackedShift(guard, guardSite, pings);
  }
  await page.reload();
  await expect(findText(page, '2 live')).toBeVisible();
  await captureScreen(page, 'guards-on-shift');
  await pressButton(page, 'Open the map full screen');
  await captureScreen(page, 'guards-map');
  await pressButton(page, 'Close');
  await pressButton(page, 'See all 4 guards');
  await captureScreen(page, 'guards-list');
  await pressButton(page, 'Close');
  await setOnline(page, false);
  await expect(findText(page, /^Not updating/)).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'guards-offline');
});

test('the demo guard on the map', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoUser('daniel'));
  await expect(page.getByRole('img', { name: /^Tomas Berg/ })).toBeVisible();
  await captureScreen(page, 'guards-demo');
});

test('an SOS on the map', async ({ admin, guard, openPhone, site }) => {
  const position = { lat: 51.5068, lng: 0.024 };
  await createTrackedShift(guard, site, [position]);
  await postSos(guard, { siteId: site.id, ...position });
  const page = await openPhone(admin);
  await expect(page.getByRole('img', { name: 'Amara Okafor, SOS' })).toBeVisible();
  await captureScreen(page, 'guards-sos');
});

test('guards on shift, loading and failed', async ({ admin, openPhone }) => {
  await createSite(admin);
  const page = await openPhone();
  await page.route('**/api/guards-on-shift*', () => undefined);
  await signInWithTokens(page, admin);
  await captureScreen(page, 'guards-loading');
  await page.route('**/api/guards-on-shift*', (route) => route.abort());
  await page.reload();
  await expect(findText(page, /^Could not load the guards/)).toBeVisible();
  await captureScreen(page, 'guards-error');
});
