import { fillField, findText, openSite, pressButton } from '../support/actions';
import { generateEmail } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openUsers } from '../support/people';

/** Presses `buttonName`. The server handles the POST to `path`, and the app gets no reply. */
async function submitWithLostReply(page, buttonName, path) {
  const url = `**/api${path}`;
  await page.route(url, async (route) => {
    if (route.request().method() !== 'POST') {
      return route.continue();
    }
    await route.fetch();
    await route.abort();
  });
  const failure = page.waitForEvent('requestfailed', (request) => request.url().endsWith(path));
  await pressButton(page, buttonName);
  await failure;
  await page.unroute(url);
}

test('a site saved again is stored once, with its edit', async ({ admin, openPhone }) => {
  const page = await openPhone(admin);
  await pressButton(page, 'Create site');
  await fillField(page, 'Site name', 'Mill');
  await submitWithLostReply(page, 'Save site', '/sites');

  await fillField(page, 'Site name', 'Mill Court');
  await pressButton(page, 'Save site');

  await expect(page.getByRole('button', { name: 'Add checkpoint' })).toBeVisible();
  expect(await admin.callApi('GET', '/sites')).toMatchObject([{ name: 'Mill Court' }]);
});

test('a checkpoint saved again is stored once, with its edit', async ({
  admin,
  openPhone,
  site,
}) => {
  const path = `/sites/${site.id}/checkpoints`;
  const page = await openPhone(admin);
  await openSite(page, site.name);
  await pressButton(page, 'Add checkpoint');
  await fillField(page, 'Checkpoint name', 'Roof');
  await submitWithLostReply(page, 'Save checkpoint', path);

  await fillField(page, 'Checkpoint name', 'Roof hatch');
  await pressButton(page, 'Save checkpoint');

  await expect(page.getByRole('img', { name: 'QR code of Roof hatch' })).toBeVisible();
  expect(await admin.callApi('GET', path)).toHaveLength(site.checkpoints.length + 1);
});

test('an invitation sent again shows its code', async ({ admin, openPhone, site: _site }) => {
  const page = await openPhone(admin);
  await openUsers(page);
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Full name', 'Jas Kaur');
  await fillField(page, 'E-mail', generateEmail('jas'));
  await submitWithLostReply(page, 'Send invitation', '/users');

  await pressButton(page, 'Send invitation');

  await expect(findText(page, /^[A-Z\d]{4} [A-Z\d]{4}$/)).toBeVisible();
});
