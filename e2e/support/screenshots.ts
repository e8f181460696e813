import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { scrollToText } from './actions';

const VIEWPORTS = [
  { height: 568, width: 320 },
  { height: 844, width: 390 },
];
const ANIMATION_DURATION_MS = 700;

/** Repeats `phrase` to exactly `length` characters, for the longest text that a field allows. */
export function buildLongText(phrase, length) {
  return `${`${phrase} `.repeat(length).slice(0, length - 1)}x`;
}

/**
 * Saves screenshots/<name>-<width>.png at both sizes, and fails on a serious axe violation.
 * At each size, `topText` is first scrolled to the top.
 */
export async function captureScreen(page, name, topText?) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    if (topText) {
      await scrollToText(page, topText);
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}-${viewport.width}.png` });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'critical' || impact === 'serious')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, name).toEqual([]);
}
