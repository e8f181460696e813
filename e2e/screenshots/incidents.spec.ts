import { fillField, findText, openTab, pressButton, setOnline } from '../support/actions';
import { signInDemoUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  createIncident,
  createIncidentWithMedia,
  expectPlaybackToAdvance,
  openIncident,
  uploadAttachment,
} from '../support/incidents';
import { buildLongText, captureScreen } from '../support/screenshots';
import { NIGHT_HOUR, setSiteHour } from '../support/summary';

test("the dashboard's incidents", async ({ openPhone }) => {
  const page = await openPhone(await signInDemoUser('daniel'));
  await expect(findText(page, 'Person on the roof')).toBeVisible();
  await captureScreen(page, 'incident-feed', 'Incidents');
  await pressButton(page, 'Any date');
  await captureScreen(page, 'incident-feed-dates');
  await page.getByRole('radio', { name: 'One night' }).click();
  await pressButton(page, 'Open');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await captureScreen(page, 'incident-feed-empty', 'Incidents');
});

test('an incident with media', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoUser('daniel'));
  await openIncident(page, 'Broken lock on gate 2');
  await captureScreen(page, 'incident-detail');
  await expectPlaybackToAdvance(page, 'video');
  await pressButton(page, 'Pause video');
  await captureScreen(page, 'incident-detail-video');
  await pressButton(page, 'View photo');
  await captureScreen(page, 'incident-photo');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'incident-detail-timeline', 'Status');
  await pressButton(page, 'Close with a note');
  await pressButton(page, 'Close incident');
  await captureScreen(page, 'incident-closing-note');
});

test('the longest incident, with missing media', async ({ admin, guard, openPhone, site }) => {
  const fields = {
    description: buildLongText('The fence by the loading dock is down.', 2000),
    lat: null,
    lng: null,
    severity: 'high',
    title: buildLongText('Fence down by the loading dock', 80),
  };
  const kinds = ['video', 'audio', 'photo', 'photo', 'photo', 'image_signature'];
  const { attachments } = await createIncident(guard, site, fields, kinds);
  await uploadAttachment(guard, attachments[0], 'video-h264-90s.mp4');
  await uploadAttachment(guard, attachments[2]);
  await uploadAttachment(guard, attachments[3]);
  const page = await openPhone(admin);
  await expect(findText(page, 'Media failed')).toBeVisible();
  await captureScreen(page, 'incident-feed-longest', 'Incidents');
  await openIncident(page, 'Fence down');
  await captureScreen(page, 'incident-detail-longest');
  await pressButton(page, 'Start review');
  await pressButton(page, 'Close with a note');
  await fillField(page, 'Closing note', 'The fence is repaired, and the police have the photos.');
  await pressButton(page, 'Close incident');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'incident-detail-missing-media', /^Media pending:/);
  await captureScreen(page, 'incident-detail-closed', 'Status');
});

test("the guard's own incident", async ({ guard, openPhone, site }) => {
  await createIncidentWithMedia(guard, site);
  const page = await openPhone(guard);
  await openTab(page, 'History');
  await openIncident(page, 'Broken lock on gate 2');
  await captureScreen(page, 'incident-detail-guard');
});

test('an off-shift incident for the secretary', async ({
  admin,
  guard,
  openPhone,
  secretary,
  site,
}) => {
  await setSiteHour(admin, site, NIGHT_HOUR);
  await createIncident(guard, site, {}, ['photo']);
  const page = await openPhone(secretary);
  await openIncident(page, 'Broken lock on gate 2');
  await captureScreen(page, 'incident-detail-secretary');
  await page.route('**/pdf', () => undefined);
  await pressButton(page, 'Share incident');
  await captureScreen(page, 'incident-detail-sharing');
});

test('an incident that does not load', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoUser('daniel'));
  const heldRoutes = [];
  await page.route('**/api/incidents/*', (route) => heldRoutes.push(route));
  await pressButton(page, /^Person on the roof/);
  await captureScreen(page, 'incident-detail-loading');
  await setOnline(page, false);
  await heldRoutes[0].abort();
  await expect(findText(page, 'Could not load this')).toBeVisible();
  await captureScreen(page, 'incident-detail-error');
});
