import { findText, openSite, openTab, pressButton, showCode, startShift } from '../support/actions';
import { postSos } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { createIncident, openIncident } from '../support/incidents';
import { captureScreen } from '../support/screenshots';
import { raiseSos } from '../support/sos';

const FONT_SCALE = 1.3;

/**
 * Runs in the page. A browser has no system text size, so this scales each Text and TextInput.
 * It cannot read `maxFontSizeMultiplier`, so it skips the tab bar and overstates rings and tiles.
 */
function scaleText(fontScale) {
  function scaleNewElements() {
    for (const element of document.body.querySelectorAll('[dir="auto"]:not([data-scaled])')) {
      if (!element.closest('[role="tablist"]')) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
        element.dataset.scaled = 'true';
      }
    }
  }
  scaleNewElements();
  new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
}

async function captureLargeText(page, name, expectedText) {
  await expect(findText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, `large-text-${name}`);
}

test("a guard's tabs", async ({ guard, openPhone, site }) => {
  const page = await openPhone(guard);
  await page.evaluate(scaleText, FONT_SCALE);
  await captureLargeText(page, 'home-off-shift', '3 checkpoints');
  await startShift(page);
  await showCode(page, site.checkpoints[0].qrPayload);
  await captureLargeText(page, 'scan', 'Done');
  await pressButton(page, 'Done');
  await captureLargeText(page, 'home', 'Car park');
  await openTab(page, 'Patrol');
  await captureLargeText(page, 'patrol', 'Roof access');
  await openTab(page, 'Talk');
  await captureLargeText(page, 'talk', 'Daniel Reyes');
  await openTab(page, 'History');
  await captureLargeText(page, 'history', 'My history');
  await openTab(page, 'Profile');
  await captureLargeText(page, 'profile', 'Sign out');
});

test("a guard's tasks", async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await page.evaluate(scaleText, FONT_SCALE);
  await startShift(page);
  await pressButton(page, 'Quick response');
  await captureLargeText(page, 'quick-response', 'All clear');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Report incident');
  await captureLargeText(page, 'report', 'Submit report');
  await pressButton(page, 'Back');
  await raiseSos(page);
  await captureLargeText(page, 'sos', 'SOS active');
});

test("an admin's screens", async ({ admin, guard, openPhone, site }) => {
  const { title } = await createIncident(guard, site);
  await postSos(guard, { siteId: site.id });
  const page = await openPhone(admin);
  await page.evaluate(scaleText, FONT_SCALE);
  await expect(findText(page, title)).toBeVisible();
  await captureLargeText(page, 'dashboard', 'Acknowledge');
  await openIncident(page, title);
  await captureLargeText(page, 'incident', /^Padlock/);
  await pressButton(page, 'Back');
  await openTab(page, 'Summary');
  await captureLargeText(page, 'summary', 'Main gate');
  await openSite(page, site.name);
  await captureLargeText(page, 'site', /Roof access/);
});
