import { readFileSync } from 'node:fs';

import { findText, openSite, pressButton } from '../support/actions';
import { createSite } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createIncidentWithMedia, openIncident } from '../support/incidents';

async function expectPdfDownload(page, buttonName, expectedFileName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  expect(download.suggestedFilename()).toBe(expectedFileName);
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/);
}

test("an admin prints a site's labels", async ({ admin, openPhone }) => {
  await createSite(admin, 'Café / Dépôt 2');
  const page = await openPhone(admin);
  await openSite(page, 'Café');

  await expectPdfDownload(page, 'Print all QR labels', 'qr-labels-cafe-depot-2.pdf');
});

test('an admin shares an incident', async ({ admin, guard, openPhone, site }) => {
  const { number } = await createIncidentWithMedia(guard, site);
  const page = await openPhone(admin);
  await openIncident(page, 'Broken lock on gate 2');

  await expectPdfDownload(page, 'Share incident', `incident-${number}.pdf`);
});

test("a refused PDF shows the server's reason", async ({ admin, openPhone, site }) => {
  const page = await openPhone(admin);
  await page.route('**/labels/pdf', (route) =>
    route.continue({ url: route.request().url().replace(site.id, crypto.randomUUID()) }),
  );
  await openSite(page, site.name);

  await pressButton(page, 'Print all QR labels');

  await expect(findText(page, 'It was removed, or you no longer have access to it.')).toBeVisible();
});
