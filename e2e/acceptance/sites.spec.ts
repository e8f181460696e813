import { decodeQrCode, fillField, findText, openSite, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { replyWithError } from '../support/routes';

async function createSiteWithCheckpoints(page) {
  await pressButton(page, 'Create site');
  await fillField(page, 'Site name', 'Mill Court');
  await pressButton(page, 'Save site');
  for (const name of ['Main gate', 'Bin store', 'Roof access']) {
    await pressButton(page, 'Add checkpoint');
    await fillField(page, 'Checkpoint name', name);
    await pressButton(page, 'Save checkpoint');
  }
}

test.describe('Check 1: empty app', () => {
  test('a new admin sees "No sites yet" with a Create site button', async ({
    admin,
    openPhone,
  }) => {
    const page = await openPhone(admin);

    await expect(findText(page, 'No sites yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Create site' })).toBeVisible();
  });
});

test.describe('Check 2: create site', () => {
  test('three QR codes are shown', async ({ admin, openPhone }) => {
    const page = await openPhone(admin);

    await createSiteWithCheckpoints(page);

    await expect(page.getByRole('img', { name: /^QR code of/ })).toHaveCount(3);
  });

  test('completion for the night reads 0/3', async ({ admin, openPhone }) => {
    const page = await openPhone(admin);

    await createSiteWithCheckpoints(page);

    await expect(findText(page, '0/3')).toBeVisible();
  });
});

test.describe('Managing a site', () => {
  test('replacing a code draws a different one', async ({ admin, openPhone, site }) => {
    const page = await openPhone(admin);
    await openSite(page, site.name);
    await pressButton(page, /1\. Main gate/);

    await pressButton(page, /^Replace code/);
    await pressButton(page, 'Replace');
    await expect(page.getByRole('dialog')).toBeHidden();

    const qrPayload = await decodeQrCode(page.getByRole('img', { name: 'QR code of Main gate' }));
    expect(qrPayload).toMatch(`chk:${site.id}:${site.checkpoints[0].id}:`);
    expect(qrPayload).not.toBe(site.checkpoints[0].qrPayload);
  });

  test('a deleted checkpoint leaves the list', async ({ admin, openPhone, site }) => {
    const page = await openPhone(admin);
    await openSite(page, site.name);
    await pressButton(page, /1\. Main gate/);

    await pressButton(page, 'Delete checkpoint');
    await pressButton(page, 'Delete');

    await expect(page.getByRole('img', { name: /^QR code of/ })).toHaveCount(2);
  });

  test('a deleted site leaves the list', async ({ admin, openPhone, site }) => {
    const page = await openPhone(admin);
    await openSite(page, site.name);
    await pressButton(page, 'Edit site');

    await pressButton(page, 'Delete site');
    await pressButton(page, 'Delete');

    await expect(page.getByRole('heading', { name: 'No sites yet' })).toBeVisible();
  });

  test('a removed guard loses the site', async ({ admin, guard, openPhone, site }) => {
    const [adminPage, guardPage] = [await openPhone(admin), await openPhone(guard)];
    await openSite(adminPage, site.name);
    await adminPage.getByRole('radio', { name: 'People' }).click();

    await pressButton(adminPage, 'Remove Amara Okafor');
    await pressButton(adminPage, 'Remove from site');

    await expect(findText(guardPage, 'No site assigned')).toBeVisible();
  });

  test("Retry loads tonight's completion after a failure", async ({ admin, openPhone, site }) => {
    const page = await openPhone(admin);
    await page.route(/completion/, replyWithError(500, 'internal_error'));
    await openSite(page, site.name);
    await expect(findText(page, 'Retry')).toBeVisible();
    await page.unroute(/completion/);

    await pressButton(page, /^Retry loading/);

    await expect(findText(page, '0/3')).toBeVisible();
  });

  test('leaving a form with typed text asks first', async ({ admin, openPhone }) => {
    const page = await openPhone(admin);
    await pressButton(page, 'Create site');
    await fillField(page, 'Site name', 'Mill');

    await pressButton(page, 'Back');

    await expect(findText(page, 'Discard changes?')).toBeVisible();
  });
});
