import {
  denyPermission,
  fillField,
  findText,
  openSite,
  openTab,
  pressButton,
} from '../support/actions';
import { createSite, createUser, generateEmail, signInDemoUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { buildLongText, captureScreen } from '../support/screenshots';

test('a new site', async ({ admin, openPhone }) => {
  const page = await openPhone(admin);
  await captureScreen(page, 'dashboard-no-sites');
  await pressButton(page, 'Create site');
  await fillField(page, 'Site name', 'Mill Court');
  await captureScreen(page, 'site-form');
  await pressButton(page, /^Time zone/);
  await fillField(page, 'Nearest large city', 'new y');
  await captureScreen(page, 'site-form-timezone');
  await pressButton(page, /New York/);
  await pressButton(page, 'Save site');
  await captureScreen(page, 'site-no-checkpoints');
  await page.getByRole('radio', { name: 'People' }).click();
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Full name', 'Jas Kaur');
  await fillField(page, 'E-mail', generateEmail('jas'));
  await captureScreen(page, 'invite-user');
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'invitation-code');
});

test('a site with checkpoints', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoUser('daniel'));
  await openTab(page, 'Manage');
  await captureScreen(page, 'manage-sites');
  await openSite(page, 'Mill Court');
  await captureScreen(page, 'site-checkpoints');
  await pressButton(page, /1\. Main gate/);
  await captureScreen(page, 'checkpoint-code');
  await pressButton(page, /^Edit checkpoint/);
  await captureScreen(page, 'checkpoint-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'People' }).click();
  await captureScreen(page, 'site-people');
  await pressButton(page, 'Add from your team');
  await captureScreen(page, 'site-member-picker');
});

test('a new checkpoint, invalid and with location denied', async ({ admin, openPhone, site }) => {
  const page = await openPhone(admin);
  await denyPermission(page, 'location');
  await openSite(page, site.name);
  await pressButton(page, 'Add checkpoint');
  await fillField(page, 'Order in the patrol', 'first');
  await pressButton(page, 'Save checkpoint');
  await captureScreen(page, 'checkpoint-form-invalid');
  await pressButton(page, 'Use my position');
  await captureScreen(page, 'checkpoint-form-denied', 'Position');
});

test('the confirmations', async ({ admin, guard: _guard, openPhone, site }) => {
  const page = await openPhone(admin);
  await openSite(page, site.name);
  await pressButton(page, /1\. Main gate/);
  await pressButton(page, /^Replace code/);
  await captureScreen(page, 'checkpoint-replace');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete checkpoint');
  await captureScreen(page, 'checkpoint-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'People' }).click();
  await pressButton(page, 'Remove Amara Okafor');
  await captureScreen(page, 'site-remove-person');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit site');
  await pressButton(page, 'Delete site');
  await captureScreen(page, 'site-delete');
});

test('a site with the longest text', async ({ admin, openPhone }) => {
  const site = await createSite(admin, buildLongText('Consolidated Riverside Distribution', 80), [
    buildLongText('Maintenance weighbridge', 60),
  ]);
  await admin.callApi('PATCH', `/sites/${site.id}`, { timezone: 'America/Argentina/Buenos_Aires' });
  await admin.callApi('PATCH', `/checkpoints/${site.checkpoints[0].id}`, {
    active: false,
    instructions: buildLongText('Check that both shutters are down.', 300),
  });
  await createUser(admin, 'guard', buildLongText('Maximiliane Wolfeschlegelstein', 80), [site.id]);
  const page = await openPhone(admin);
  await openSite(page, 'Consolidated');
  await captureScreen(page, 'site-long-text');
  await pressButton(page, /1\. Maintenance/);
  await captureScreen(page, 'checkpoint-long-text');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'People' }).click();
  await captureScreen(page, 'site-people-long-text', 'People');
});

test('printing labels, busy and failed', async ({ admin, openPhone, site }) => {
  const page = await openPhone(admin);
  const heldRoutes = [];
  await page.route('**/labels/pdf', (route) => heldRoutes.push(route));
  await openSite(page, site.name);
  await pressButton(page, 'Print all QR labels');
  await captureScreen(page, 'site-labels-busy');
  await heldRoutes[0].abort();
  await expect(findText(page, /^No connection/)).toBeVisible();
  await captureScreen(page, 'site-labels-error');
});
