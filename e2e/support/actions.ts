/** What a person does with the phone. */
import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Screens lower in the stack stay in the page, hidden. */
export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressButton(page, name) {
  await page.getByRole('button', { exact: true, name }).last().click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(page, label, text) {
  await page.getByRole('textbox', { exact: true, name: label }).fill(text);
}

/** A virtualized list mounts a row only near the viewport, so this scrolls down until it exists. */
export async function scrollToText(page, text) {
  const target = findText(page, text).last();
  await expect(async () => {
    await page.mouse.move(8, 300);
    await page.mouse.wheel(0, 300);
    await expect(target).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 15_000 });
  await target.evaluate((element) => element.scrollIntoView());
}

export async function signInWithPassword(page, email, password) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Skips the sign-in form. */
export async function signInWithTokens(page, user) {
  await page.evaluate((tokens) => window.accountManager.signIn(tokens), user.tokens);
}

export async function openSite(page, name) {
  await openTab(page, 'Manage');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function startShift(page) {
  await pressButton(page, 'Start shift');
  await expect(findText(page, 'Ready for the night')).toBeVisible();
  await pressButton(page, 'Start shift');
  await expect(findText(page, /^On shift/)).toBeVisible();
}

export async function showCode(page, qrPayload) {
  await pressButton(page, 'Scan checkpoint');
  await page.waitForFunction(() => window.phone.qrScanner.isOpen);
  await page.evaluate((text) => window.phone.qrScanner.showCode(text), qrPayload);
}

export async function scanCheckpoint(page, qrPayload) {
  await showCode(page, qrPayload);
  await pressButton(page, 'Done');
}

export async function setOnline(page, isOnline) {
  await page.evaluate((value) => window.phone.device.setOnline(value), isOnline);
}

export async function denyPermission(page, name) {
  await page.evaluate((value) => window.phone.permissions.deniedNames.add(value), name);
}

export async function decodeQrCode(locator) {
  const { data, height, width } = PNG.sync.read(await locator.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
