import { denyPermission, fillField, findText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { fetchIncidents } from '../support/incidents';
import { drawStroke, pickFromLibrary, recordAudio, startReport } from '../support/reports';
import { replyWithError } from '../support/routes';
import { buildLongText, captureScreen } from '../support/screenshots';

// It stays inside the pad when the viewport shrinks to 320.
const SIGNATURE_POINTS = Array.from({ length: 70 }, (_, index) => [
  0.1 + index * 0.008 + 0.05 * Math.cos(index * 0.4),
  0.4 + (0.2 - index * 0.002) * Math.sin(index * 0.4),
]);

test('a report', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await startReport(page, 'Broken lock on gate 2');
  await fillField(page, 'What happened', 'Padlock cut and left on the ground. Nobody seen nearby.');
  await pressButton(page, 'Audio');
  await captureScreen(page, 'report-audio');
  await pressButton(page, 'Stop recording');
  await captureScreen(page, 'report-form', 'Category');
  await pressButton(page, 'Video');
  await pressButton(page, 'Start recording');
  await captureScreen(page, 'report-video');
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Photo');
  await pickFromLibrary(page, 'longVideo');
  await captureScreen(page, 'report-evidence', 'Evidence');
});

test('the time and the signature', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await pressButton(page, 'Report incident');
  await pressButton(page, /^When it happened/);
  await captureScreen(page, 'report-time');
  await pressButton(page, '15 min ago');
  await pressButton(page, 'Sign the report');
  await drawStroke(page, SIGNATURE_POINTS);
  await captureScreen(page, 'report-signature');
  await pressButton(page, 'Use this signature');
  await captureScreen(page, 'report-signed', 'Optional');
});

test('invalid fields and a failed save', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await pressButton(page, 'Report incident');
  await page.evaluate(() => (window.phone.storage.isFull = true));
  await fillField(page, 'What happened', buildLongText('The padlock was cut.', 2001));
  await pressButton(page, 'Submit report');
  await captureScreen(page, 'report-errors');
});

test('denied permissions', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await denyPermission(page, 'microphone');
  await denyPermission(page, 'location');
  await pressButton(page, 'Report incident');
  await pressButton(page, 'Audio');
  await pressButton(page, 'Use my position');
  await captureScreen(page, 'report-denied', 'Evidence');
});

test('drafts', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await startReport(page, buildLongText('Unidentified vehicle parked beside the fuel store', 80));
  await recordAudio(page);
  await pressButton(page, 'Back');
  await page.route('**/api/incidents', replyWithError(422, 'not_found'));
  await startReport(page, 'Broken lock');
  await pressButton(page, 'Submit report');
  await expect(findText(page, '1 report not accepted')).toBeVisible();
  await captureScreen(page, 'home-drafts');
  await pressButton(page, /^1 report not accepted/);
  await captureScreen(page, 'drafts');
  await pressButton(page, /^Broken lock/);
  await captureScreen(page, 'report-refused');
  await pressButton(page, 'Delete this draft');
  await pressButton(page, 'Delete draft');
  await pressButton(page, /^Delete Unidentified/);
  await captureScreen(page, 'drafts-delete');
  await pressButton(page, 'Delete draft');
  await captureScreen(page, 'drafts-empty');
});

test('a refused upload', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await page.route('**/attachments', replyWithError(422, 'truncated_file'));
  await startReport(page, 'Broken lock');
  await recordAudio(page);
  await pressButton(page, 'Submit report');
  await expect.poll(() => fetchIncidents(guard)).toHaveLength(1);
  await openTab(page, 'History');
  await pressButton(page, /^Broken lock/);
  await captureScreen(page, 'report-upload-failed', '1 file to upload');
  // A request that is never answered.
  await page.route('**/attachments', () => undefined);
  await pressButton(page, 'Retry upload');
  await captureScreen(page, 'report-uploading');
});
