/** What a guard does in the incident form. */
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { fillField, pressButton } from './actions';

export async function startReport(page, title) {
  await pressButton(page, 'Report incident');
  await page.getByRole('radio', { name: 'Damage' }).click();
  await fillField(page, 'Title', title);
}

/** The fake microphone gives a clip of 20 s. */
export async function recordAudio(page) {
  await pressButton(page, 'Audio');
  await pressButton(page, 'Stop recording');
  await expect(page.getByRole('button', { name: 'Remove audio' })).toBeVisible();
}

export async function recordVideo(page) {
  await pressButton(page, 'Video');
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Stop recording');
  await expect(page.getByRole('button', { name: 'Remove video' })).toBeVisible();
}

export async function pickFromLibrary(page, sampleName) {
  await page.evaluate((name) => (window.phone.mediaCapture.librarySample = name), sampleName);
  await pressButton(page, 'Library');
}

/** Each point is [x, y], in fractions of the pad's size. */
export async function drawStroke(page, points) {
  const { height, width, x, y } = await page.getByLabel('Signature pad').boundingBox();
  const [start, ...rest] = points.map((point) => [x + point[0] * width, y + point[1] * height]);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) {
    await page.mouse.move(...point, { steps: 2 });
  }
  await page.mouse.up();
}

export async function signReport(page, strokes) {
  await pressButton(page, 'Sign the report');
  for (const points of strokes) {
    await drawStroke(page, points);
  }
  await pressButton(page, 'Use this signature');
  await expect(page.getByRole('button', { name: 'Sign again' })).toBeVisible();
}

/** Returns a function that tells whether the stored image is dark at [x, y], given in fractions. */
export async function fetchInkMap(attachment) {
  const response = await fetch(process.env.E2E_API_URL + attachment.url);
  const { data, height, width } = PNG.sync.read(Buffer.from(await response.arrayBuffer()));
  return ([x, y]) => data[4 * (Math.round(y * height) * width + Math.round(x * width))] < 128;
}

/** Skips the form. */
export async function saveDraft(page, site, title) {
  await page.evaluate(
    async ([siteId, title]) => {
      const { reports } = window.accountManager.account;
      await reports.updateDraft(reports.buildDraft(siteId, ''), { title });
    },
    [site.id, title],
  );
}
