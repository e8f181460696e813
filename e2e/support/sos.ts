import { expect } from '@playwright/test';

import { findText } from './actions';

/** Presses the button and leaves the pointer down. */
export async function beginHold(page, name) {
  await page.getByRole('button', { exact: true, name }).last().hover();
  await page.mouse.down();
}

export async function raiseSos(page) {
  await beginHold(page, 'SOS');
  await expect(findText(page, 'SOS active')).toBeVisible();
  await page.mouse.up();
}

export async function confirmSafety(page) {
  await beginHold(page, "Hold: I'm safe");
  await expect(findText(page, 'SOS active')).toBeHidden();
  await page.mouse.up();
}

export function checkRinging(page) {
  return page.evaluate(() => window.phone.alarm.isRinging);
}

export async function fetchSosAlerts(user) {
  return (await user.callApi('GET', '/sos')).items;
}
