import { fieldRules } from '../../src/data/generated/fieldRules';
import {
  denyPermission,
  findText,
  openTab,
  pressButton,
  scanCheckpoint,
  setOnline,
  showCode,
  signInWithTokens,
  startShift,
} from '../support/actions';
import { createSite, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { buildLongText, captureScreen } from '../support/screenshots';

const CHECKPOINT_NAMES = [
  'Main gate',
  'Reception',
  'Car park',
  'Fuel store',
  'East gate',
  'Loading dock',
  'Boiler room',
  'Roof access',
];

async function scanCheckpoints(page, checkpoints) {
  for (const { qrPayload } of checkpoints) {
    await scanCheckpoint(page, qrPayload);
  }
}

test('a shift', async ({ admin, openPhone }) => {
  const { checkpoints, id } = await createSite(admin, 'Harbour Yard', CHECKPOINT_NAMES);
  const page = await openPhone(await createUser(admin, 'guard', 'Amara Okafor', [id]));
  await captureScreen(page, 'home-off-shift');
  await pressButton(page, 'Start shift');
  await captureScreen(page, 'start-shift');
  await pressButton(page, 'Start shift');
  await scanCheckpoints(page, checkpoints.slice(0, 4));
  await captureScreen(page, 'home-on-shift');
  await setOnline(page, false);
  await showCode(page, checkpoints[4].qrPayload);
  await captureScreen(page, 'scan-logged');
  await pressButton(page, 'Done');
  await openTab(page, 'Patrol');
  await captureScreen(page, 'patrol-offline');
  await page.evaluate(() => window.accountManager.account.queryClient.invalidateQueries());
  await expect(findText(page, /^Showing what was saved/)).toBeVisible();
  await captureScreen(page, 'patrol-saved-data');
  await showCode(page, checkpoints[4].qrPayload);
  await captureScreen(page, 'scan-duplicate');
  await pressButton(page, 'Done');
  await showCode(page, 'https://example.com');
  await captureScreen(page, 'scan-unknown');
});

test('a shift with rounds', async ({ admin, openPhone }) => {
  const { checkpoints, id } = await createSite(admin, 'Harbour Yard', CHECKPOINT_NAMES);
  await admin.callApi('PATCH', `/sites/${id}`, { roundIntervalMinutes: 120 });
  const page = await openPhone(await createUser(admin, 'guard', 'Amara Okafor', [id]));
  await captureScreen(page, 'rounds-home-off-shift');
  await startShift(page);
  await scanCheckpoints(page, checkpoints.slice(0, 4));
  await setOnline(page, false);
  await showCode(page, checkpoints[4].qrPayload);
  await captureScreen(page, 'rounds-scan');
  await pressButton(page, 'Done');
  await captureScreen(page, 'rounds-home');
  await openTab(page, 'Patrol');
  await captureScreen(page, 'rounds-patrol');
  await scanCheckpoints(page, checkpoints.slice(5));
  await captureScreen(page, 'rounds-patrol-complete');
});

test('checkpoints that do not load', async ({ guard, openPhone }) => {
  const page = await openPhone();
  const heldRoutes = [];
  await page.route('**/checkpoints', (route) => heldRoutes.push(route));
  await signInWithTokens(page, guard);
  await captureScreen(page, 'home-checkpoints-loading');
  await openTab(page, 'Patrol');
  await captureScreen(page, 'patrol-checkpoints-loading');
  await page.route('**/checkpoints', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'patrol-checkpoints-error');
});

test('the scanner before a scan', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await startShift(page);
  await pressButton(page, 'Scan checkpoint');
  await pressButton(page, 'Turn torch on');
  await captureScreen(page, 'scan-waiting');
  await pressButton(page, 'Close');
  await denyPermission(page, 'camera');
  await pressButton(page, 'Scan checkpoint');
  await captureScreen(page, 'scan-camera-denied');
});

test('the end of a shift', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await startShift(page);
  await pressButton(page, 'End shift');
  await captureScreen(page, 'home-end-shift');
  await pressButton(page, 'End shift now');
  await captureScreen(page, 'home-last-shift');
});

test('location is denied', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  for (const name of ['location', 'backgroundLocation', 'preciseLocation', 'batteryExemption']) {
    await denyPermission(page, name);
  }
  await pressButton(page, 'Start shift');
  await captureScreen(page, 'start-shift-location-denied');
});

test('the longest text', async ({ admin, openPhone, site }) => {
  const checkpointNames = ['North perimeter fence', 'Underground plant room'].map((name) =>
    buildLongText(name, 60),
  );
  const longSite = await createSite(
    admin,
    buildLongText('Consolidated Riverside Distribution', 80),
    checkpointNames,
  );
  await admin.callApi('PATCH', `/checkpoints/${longSite.checkpoints[0].id}`, {
    instructions: buildLongText(
      'Check that both shutters are down',
      fieldRules.CheckpointCreate.instructions.maxLength,
    ),
  });
  const guard = await createUser(
    admin,
    'guard',
    buildLongText('Maximiliane Wolfeschlegelstein', 80),
    [longSite.id, site.id],
  );
  const page = await openPhone(guard);
  await pressButton(page, /^Change site/);
  await captureScreen(page, 'home-site-picker');
  await page.getByRole('radio', { name: /Consolidated/ }).click();
  await startShift(page);
  await showCode(page, longSite.checkpoints[0].qrPayload);
  await captureScreen(page, 'scan-long-text');
  await pressButton(page, 'Done');
  await captureScreen(page, 'home-long-text');
  await openTab(page, 'Patrol');
  await captureScreen(page, 'patrol-long-text');
});

test('a site with no checkpoints', async ({ admin, openPhone }) => {
  const { id } = await createSite(admin, 'Mill Court', []);
  const page = await openPhone(await createUser(admin, 'guard', 'Jas Kaur', [id]));
  await startShift(page);
  await captureScreen(page, 'home-no-checkpoints');
  await openTab(page, 'Patrol');
  await captureScreen(page, 'patrol-empty');
});

test('no site', async ({ admin, openPhone }) => {
  await captureScreen(
    await openPhone(await createUser(admin, 'guard', 'Jas Kaur', [])),
    'home-no-site',
  );
});
