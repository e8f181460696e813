import { fillField, findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  createIncident,
  createIncidentWithMedia,
  expectPlaybackToAdvance,
  openIncident,
  uploadAttachment,
} from '../support/incidents';
import { NIGHT_HOUR, setSiteHour } from '../support/summary';

const TITLE = 'Broken lock on gate 2';

test.describe('Check 10: secretary is read-only', () => {
  test('the incident is visible, with no status controls', async ({
    admin,
    guard,
    openPhone,
    secretary,
    site,
  }) => {
    await setSiteHour(admin, site, NIGHT_HOUR);
    const incident = await createIncidentWithMedia(guard, site);
    const page = await openPhone(secretary);

    await openIncident(page, TITLE);

    await expect(findText(page, incident.description)).toBeVisible();
    await expect(page.getByRole('button', { name: /Start review|Close with/ })).toHaveCount(0);
  });
});

for (const kind of ['audio', 'video']) {
  test(`the ${kind} player's position advances`, async ({ admin, guard, openPhone, site }) => {
    await createIncidentWithMedia(guard, site);
    const page = await openPhone(admin);
    await openIncident(page, TITLE);

    await expectPlaybackToAdvance(page, kind);

    expect(await page.locator(kind).evaluate((element) => element.currentTime)).toBeGreaterThan(1);
  });
}

test('a tap on the seek bar moves the position', async ({ admin, guard, openPhone, site }) => {
  await createIncidentWithMedia(guard, site);
  const page = await openPhone(admin);
  await openIncident(page, TITLE);
  await expectPlaybackToAdvance(page, 'audio');
  await pressButton(page, 'Pause audio');

  await page.getByRole('slider', { name: 'Position in audio' }).click();

  await expect
    .poll(() => page.locator('audio').evaluate((element) => element.currentTime))
    .toBeCloseTo(10, 0);
});

test('a double tap zooms a photo', async ({ admin, guard, openPhone, site }) => {
  await createIncidentWithMedia(guard, site);
  const page = await openPhone(admin);
  await openIncident(page, TITLE);
  await pressButton(page, 'View photo');
  const photo = page.getByRole('dialog').getByLabel('photo', { exact: true });
  const { width } = await photo.boundingBox();

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * width);
});

test('a report and its media reach the open dashboard', async ({
  admin,
  guard,
  openPhone,
  site,
}) => {
  const page = await openPhone(admin);
  await expect(findText(page, 'No open incidents')).toBeVisible();

  const incident = await createIncident(guard, site, {}, ['video']);
  await expect(findText(page, 'Media pending')).toBeVisible();
  await uploadAttachment(guard, incident.attachments[0]);

  await expect(findText(page, 'Media pending')).toBeHidden();
  await expect(findText(page, TITLE)).toBeVisible();
});

test('an admin reviews an incident and closes it', async ({ admin, guard, openPhone, site }) => {
  await createIncident(guard, site);
  const page = await openPhone(admin);
  await openIncident(page, TITLE);

  await pressButton(page, 'Start review');
  await pressButton(page, 'Close with a note');
  await fillField(page, 'Closing note', 'Lock replaced.');
  await pressButton(page, 'Close incident');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(findText(page, 'Lock replaced.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findText(page, 'No open incidents')).toBeVisible();
});
