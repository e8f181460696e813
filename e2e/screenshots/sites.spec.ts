import { fillField, findText, openSite, openTab, pressButton } from '../support/actions';
import { generateEmail, signInDemoUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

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
