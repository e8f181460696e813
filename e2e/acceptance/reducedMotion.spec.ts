import { findText, openTab, pressButton, scanCheckpoint, startShift } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { startReport } from '../support/reports';
import { beginHold, raiseSos } from '../support/sos';
import { stallSockets } from '../support/talk';

/** A render updates an element's style a few times. An animation updates it on each frame. */
const MAX_RENDER_UPDATE_COUNT = 6;

/** Runs in the page, and collects the elements that a script or CSS animates. */
function observeAnimations(maxUpdateCount) {
  const updateCounts = new Map();
  window.animatedElements = new Set();
  document.addEventListener('animationstart', ({ target }) => {
    // A busy spinner is exempt.
    if (!target.closest('[role="progressbar"]')) {
      window.animatedElements.add(target);
    }
  });
  new MutationObserver((records) => {
    for (const { target } of records) {
      updateCounts.set(target, (updateCounts.get(target) ?? 0) + 1);
      if (updateCounts.get(target) > maxUpdateCount) {
        window.animatedElements.add(target);
      }
    }
  }).observe(document.body, { attributeFilter: ['style', 'stroke-dashoffset'], subtree: true });
}

/** Returns the tag names of the elements that animate during `action` and the second after it. */
async function recordAnimations(page, action) {
  await page.clock.install();
  await page.evaluate(observeAnimations, MAX_RENDER_UPDATE_COUNT);
  await action();
  await page.clock.runFor(1000);
  return page.evaluate(() => [...window.animatedElements].map(({ localName }) => localName));
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('With reduced motion', () => {
  test('a loading tab has no entrance, skeleton pulse or ripple', async ({ guard, openPhone }) => {
    const page = await openPhone(guard);
    await stallSockets(page);

    expect(await recordAnimations(page, () => openTab(page, 'Talk'))).toEqual([]);
  });

  test('the ring does not animate after a scan', async ({ guard, openPhone, site }) => {
    const page = await openPhone(guard);
    await startShift(page);

    const animations = await recordAnimations(page, async () => {
      await scanCheckpoint(page, site.checkpoints[0].qrPayload);
      await expect(findText(page, '1/3')).toBeVisible();
    });

    expect(animations).toEqual([]);
  });

  test("the recorder's sheet and level meter do not animate", async ({ guard, openPhone }) => {
    const page = await openPhone(guard);
    await pressButton(page, 'Report incident');

    const animations = await recordAnimations(page, async () => {
      await pressButton(page, 'Audio');
      await expect(findText(page, 'Recording audio')).toBeVisible();
    });

    expect(animations).toEqual([]);
  });

  test('a toast does not slide in', async ({ guard, openPhone }) => {
    const page = await openPhone(guard);
    await startReport(page, 'Broken lock');

    const animations = await recordAnimations(page, async () => {
      await pressButton(page, 'Submit report');
      await expect(findText(page, 'Sending your report')).toBeVisible();
    });

    expect(animations).toEqual([]);
  });

  test('the SOS screen has no ripple', async ({ guard, openPhone }) => {
    const page = await openPhone(guard);
    await raiseSos(page);

    expect(await recordAnimations(page, () => undefined)).toEqual([]);
  });

  test("a hold's ring still fills", async ({ guard, openPhone }) => {
    const page = await openPhone(guard);

    expect(await recordAnimations(page, () => beginHold(page, 'SOS'))).toContain('circle');
  });
});
