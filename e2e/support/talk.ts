import { expect } from '@playwright/test';

import { findText, openTab } from './actions';

export function findTalkButton(page) {
  return page.getByRole('button', { name: 'Hold to talk' });
}

/** Sockets that are opened afterwards never connect. */
export async function stallSockets(page) {
  await page.evaluate(() => {
    window.accountManager.adapters.transport.openSocket = () => ({ close() {}, send() {} });
  });
}

export async function openTalk(page) {
  await openTab(page, 'Talk');
  await expect(findText(page, /^\d+ online$/)).toBeVisible();
  return page;
}

export async function holdTalkButton(page) {
  await expect(findTalkButton(page)).toBeEnabled();
  await findTalkButton(page).hover();
  await page.mouse.down();
}
