import { findText, pressButton, scanCheckpoint, setOnline, startShift } from '../support/actions';
import { fillQuickResponse } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { signInDuringSos } from '../support/sos';
import { findTalkButton, openTalk } from '../support/talk';

async function expectButtonInView(page, name) {
  await expect(page.getByRole('button', { exact: true, name })).toBeInViewport({ ratio: 1 });
}

test.use({ viewport: { height: 568, width: 320 } });

test.describe('At 320 x 568', () => {
  test('Scan and Quick response stay in view under a banner', async ({
    guard,
    openPhone,
    site,
  }) => {
    const page = await openPhone(guard);
    await startShift(page);
    await setOnline(page, false);

    await scanCheckpoint(page, site.checkpoints[0].qrPayload);

    await expect(findText(page, /^No network/)).toBeVisible();
    await expectButtonInView(page, 'Scan checkpoint');
    await expectButtonInView(page, 'Quick response');
  });

  test("a queued quick response's status is in view", async ({ guard, openPhone }) => {
    const page = await openPhone(guard);
    await startShift(page);
    await setOnline(page, false);
    await fillQuickResponse(page, 'At the east fence');

    await pressButton(page, /^Send/);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(findText(page, 'Queued')).toBeInViewport({ ratio: 1 });
  });

  test('the SOS button does not overlap the talk button', async ({ guard, openPhone }) => {
    const page = await openTalk(await openPhone(guard));

    const talkBox = await findTalkButton(page).boundingBox();
    const sosBox = await page.getByRole('button', { name: /SOS/ }).last().boundingBox();

    expect(talkBox.x + talkBox.width).toBeLessThan(sosBox.x);
  });

  test('a sign-in error is in view above the bar of an open SOS', async ({
    guard,
    openPhone,
    secretary,
  }) => {
    const page = await openPhone(guard);

    await signInDuringSos(page, secretary);

    await expect(findText(page, /^An SOS is open/)).toBeInViewport({ ratio: 1 });
    await expectButtonInView(page, 'Sign in');
    // Playwright scrolls to what it presses. The heading shows that no scroll was needed.
    await expect(page.getByRole('heading', { name: 'Night Patrol' })).toBeInViewport({ ratio: 1 });
  });
});
