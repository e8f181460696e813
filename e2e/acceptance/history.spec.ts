import {
  findText,
  openTab,
  pressButton,
  scanCheckpoint,
  setOnline,
  startShift,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { saveDraft } from '../support/reports';

test('an offline scan is in the history once, before and after it is sent', async ({
  guard,
  openPhone,
  site,
}) => {
  const page = await openPhone(guard);
  await startShift(page);
  await setOnline(page, false);
  await scanCheckpoint(page, site.checkpoints[1].qrPayload);

  await openTab(page, 'History');

  await expect(findText(page, 'To send').first()).toBeVisible();
  await setOnline(page, true);
  await expect(findText(page, 'To send')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'My history' })).toBeVisible();
  await expect(findText(page, /^Scanned \d\d:\d\d/)).toHaveCount(1);
});

test('a draft reopens from the history', async ({ guard, openPhone, site }) => {
  const page = await openPhone(guard);
  await saveDraft(page, site, 'Open window');
  await openTab(page, 'History');

  await pressButton(page, /^Open window/);

  await expect(page.getByRole('textbox', { name: /^Title/ })).toHaveValue('Open window');
});
