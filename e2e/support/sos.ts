import { expect } from '@playwright/test';

import { findText, pressButton, signInWithPassword } from './actions';
import { PASSWORD } from './api';

/** Presses the button and leaves the pointer down. */
export async function beginHold(page, name) {
  await page.getByRole('button', { exact: true, name }).last().hover();
  await page.mouse.down();
}

/** From then on, timers run only in `page.clock.runFor`, so a hold's length is exact. */
export async function pauseClock(page) {
  await expect(findText(page, 'Off shift')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 30_000);
}

/** Acts as a rejected token refresh, once Home has loaded the admins' phone numbers. */
export async function expireSession(page) {
  await expect(findText(page, 'Off shift')).toBeVisible();
  await page.evaluate(() => window.accountManager.account.session.setTokens(null));
}

export async function raiseSos(page) {
  await beginHold(page, 'SOS');
  await expect(findText(page, 'SOS active')).toBeVisible();
  await page.mouse.up();
}

/** Raises an SOS in an expired session, then submits the sign-in form as `user`. */
export async function signInDuringSos(page, user) {
  await expireSession(page);
  await raiseSos(page);
  await pressButton(page, 'Sign in again');
  await signInWithPassword(page, user.email, PASSWORD);
}

export async function confirmSafety(page) {
  await beginHold(page, "Hold: I'm safe");
  await expect(findText(page, 'SOS active')).toBeHidden();
  await page.mouse.up();
}

export function isAlarmRinging(page) {
  return page.evaluate(() => window.phone.alarm.isRinging);
}

export async function fetchSosAlerts(user) {
  return (await user.callApi('GET', '/sos')).items;
}
