import { findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { raiseSos } from '../support/sos';

async function relaunchWithCorruptValue(page, key) {
  await page.evaluate((corruptKey) => sessionStorage.setItem(corruptKey, 'not JSON'), key);
  await page.reload();
  await expect(findText(page, 'Something went wrong')).toBeVisible();
}

test('an SOS while the keychain cannot be read', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await relaunchWithCorruptValue(page, 'keychain');
  await captureScreen(page, 'restore-failure');

  await pressButton(page, 'Try again');
  await captureScreen(page, 'restore-failure-repeated');

  await raiseSos(page);
  await captureScreen(page, 'restore-failure-sos-queued');
});

test('an SOS while a stored value cannot be read', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await relaunchWithCorruptValue(page, `v1/${guard.id}/draft/corrupt`);

  await raiseSos(page);

  await expect(findText(page, 'Admins e-mailed')).toBeVisible();
  await captureScreen(page, 'restore-failure-sos-sent');
});
