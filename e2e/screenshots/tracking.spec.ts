import { randomUUID } from 'node:crypto';

import {
  denyPermission,
  findText,
  pressButton,
  scanCheckpoint,
  setOnline,
  signInWithTokens,
  startShift,
} from '../support/actions';
import { createSite, createUser, postShift, signInDemoUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { replyWith } from '../support/routes';
import { buildLongText, captureScreen } from '../support/screenshots';
import { createTrackedShift, moveNorth } from '../support/tracking';

test('tracking warnings', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await denyPermission(page, 'backgroundLocation');
  await startShift(page);
  await captureScreen(page, 'home-permission-missing');
  await page.evaluate(() => (window.phone.location.isEnabled = false));
  await expect(findText(page, 'GPS off')).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'home-location-off');
});

test('a shift about to end', async ({ guard, openPhone, site }) => {
  const startedAt = new Date(Date.now() - (14 * 60 - 12) * 60_000).toISOString();
  await postShift(guard, site, startedAt);
  const page = await openPhone(guard);
  await expect(findText(page, 'Start a new shift')).toBeVisible();
  await captureScreen(page, 'home-shift-ending');
});

test('unsent items', async ({ admin, openPhone }) => {
  const names = [buildLongText('North loading dock', 60), 'Car park'];
  const { checkpoints, id } = await createSite(admin, 'Harbour Yard', names);
  const page = await openPhone(await createUser(admin, 'guard', 'Amara Okafor', [id]));
  await startShift(page);
  await page.route(
    '**/api/scans',
    replyWith(422, { errorCode: 'unknown_checkpoint', message: '' }),
  );
  await scanCheckpoint(page, checkpoints[0].qrPayload);
  await expect(findText(page, '1 item could not be sent.')).toBeVisible();
  await page.unroute('**/api/scans');
  await setOnline(page, false);
  await moveNorth(page, 60);
  await scanCheckpoint(page, checkpoints[1].qrPayload);
  await moveNorth(page, 60);
  await captureScreen(page, 'home-offline');
  await pressButton(page, /^No network/);
  await captureScreen(page, 'unsent-items');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'unsent-items-discard');
  await pressButton(page, 'Discard for good');
  await setOnline(page, true);
  await expect(findText(page, 'Everything is sent')).toBeVisible();
  await captureScreen(page, 'unsent-items-empty');
});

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

test('the demo guard and an SOS on the map', async ({ admin, guard, openPhone, site }) => {
  const demoPage = await openPhone(await signInDemoUser('daniel'));
  await expect(demoPage.getByRole('img', { name: /^Tomas Berg/ })).toBeVisible();
  await captureScreen(demoPage, 'guards-demo');
  const position = { lat: 51.5068, lng: 0.024 };
  await createTrackedShift(guard, site, [position]);
  const startedAt = new Date().toISOString();
  await guard.callApi('POST', '/sos', {
    id: randomUUID(),
    siteId: site.id,
    startedAt,
    ...position,
  });
  const page = await openPhone(admin);
  await expect(page.getByRole('img', { name: 'Amara Okafor, SOS' })).toBeVisible();
  await captureScreen(page, 'guards-sos');
});

test('guards on shift, loading and failed', async ({ admin, openPhone, site: _site }) => {
  const page = await openPhone();
  await page.route('**/api/guards-on-shift*', () => undefined);
  await signInWithTokens(page, admin);
  await captureScreen(page, 'guards-loading');
  await page.route('**/api/guards-on-shift*', (route) => route.abort());
  await page.reload();
  await expect(findText(page, /^Could not load the guards/)).toBeVisible();
  await captureScreen(page, 'guards-error');
});
