import {
  findText,
  openTab,
  pressButton,
  scanCheckpoint,
  signInWithTokens,
  startShift,
} from '../support/actions';
import { test as base, expect } from '../support/fixtures';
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
  await page.evaluate(observeAnimations, MAX_RENDER_UPDATE_COUNT);
  await action();
  await page.clock.runFor(1000);
  return page.evaluate(() => [...window.animatedElements].map(({ localName }) => localName));
}

const test = base.extend({
  guardPage: async ({ guard, openPhone }, provide) => {
    const page = await openPhone();
    // Before sign-in, because a reply that arrives during the install skews the app's server clock.
    await page.clock.install();
    await signInWithTokens(page, guard);
    await provide(page);
  },
});

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('With reduced motion', () => {
  test('a loading tab has no entrance, skeleton pulse or ripple', async ({ guardPage }) => {
    await stallSockets(guardPage);

    expect(await recordAnimations(guardPage, () => openTab(guardPage, 'Talk'))).toEqual([]);
  });

  test('the ring does not animate after a scan', async ({ guardPage, site }) => {
    await startShift(guardPage);

    const animations = await recordAnimations(guardPage, async () => {
      await scanCheckpoint(guardPage, site.checkpoints[0].qrPayload);
      await expect(findText(guardPage, '1/3')).toBeVisible();
    });

    expect(animations).toEqual([]);
  });

  test("the recorder's sheet and level meter do not animate", async ({ guardPage }) => {
    await pressButton(guardPage, 'Report incident');

    const animations = await recordAnimations(guardPage, async () => {
      await pressButton(guardPage, 'Audio');
      await expect(findText(guardPage, 'Recording audio')).toBeVisible();
    });

    expect(animations).toEqual([]);
  });

  test('a toast does not slide in', async ({ guardPage }) => {
    await startReport(guardPage, 'Broken lock');

    const animations = await recordAnimations(guardPage, async () => {
      await pressButton(guardPage, 'Submit report');
      await expect(findText(guardPage, 'Sending your report')).toBeVisible();
    });

    expect(animations).toEqual([]);
  });

  test('the SOS screen has no ripple', async ({ guardPage }) => {
    await raiseSos(guardPage);

    expect(await recordAnimations(guardPage, () => undefined)).toEqual([]);
  });

  test("a hold's ring still fills", async ({ guardPage }) => {
    expect(await recordAnimations(guardPage, () => beginHold(guardPage, 'SOS'))).toContain(
      'circle',
    );
  });
});
