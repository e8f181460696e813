import { findText, pressButton, scanCheckpoint, setOnline, startShift } from '../support/actions';
import { createSite, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { replyWith } from '../support/routes';
import { buildLongText, captureScreen } from '../support/screenshots';
import { moveNorth } from '../support/tracking';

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
