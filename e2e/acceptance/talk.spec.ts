import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_RATE_HZ } from '../../src/adapters/talkAudio';
import { encodeWav } from '../../src/services/talk/pcm';
import { findText, setOnline, startShift } from '../support/actions';
import { test as base, expect } from '../support/fixtures';
import { holdTalkButton, openTalk } from '../support/talk';

const TONE_HZ = 440;

function encodeTone() {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE_HZ * 10 },
    (_, index) => 12_000 * Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE_HZ),
  );
  return encodeWav(new Uint8Array(samples.buffer));
}

const test = base.extend({
  guardPage: async ({ guard, openPhone }, provide) =>
    provide(await openTalk(await openPhone(guard))),
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'night-patrol-tone-'));
      const tonePath = path.join(directory, 'tone.wav');
      await writeFile(tonePath, encodeTone());
      await provide({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          '--use-fake-ui-for-media-stream',
          `--use-file-for-fake-audio-capture=${tonePath}`,
        ],
      });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  secretaryPage: async ({ openPhone, secretary }, provide) =>
    provide(await openTalk(await openPhone(secretary))),
});

function countPlayedSegments(page) {
  return page.evaluate(() => window.phone.talkAudio.playedSegments.length);
}

/** The frequency of the segment that the player last started, from its rising zero crossings. */
async function measurePlayedFrequency(page) {
  const bytes = await page.evaluate(() => [
    ...(window.phone.talkAudio.playedSegments.at(-1) ?? []),
  ]);
  const samples = new Int16Array(Uint8Array.from(bytes).buffer);
  const crossings = samples.filter((sample, index) => samples[index - 1] < 0 && sample >= 0);
  return (crossings.length * SAMPLE_RATE_HZ) / samples.length;
}

async function expectTone(page) {
  // A precision of -1 allows 5 Hz either way.
  await expect.poll(() => measurePlayedFrequency(page)).toBeCloseTo(TONE_HZ, -1);
}

test.describe('Check 12: quick talk', () => {
  test("the secretary hears the guard's tone while the button is held", async ({
    guardPage,
    secretaryPage,
  }) => {
    await holdTalkButton(guardPage);

    await expectTone(secretaryPage);
    await expect(findText(guardPage, /^You're live/)).toBeVisible();
  });

  test('releasing the button frees the channel', async ({ guardPage, secretaryPage }) => {
    await holdTalkButton(guardPage);
    await expect(findText(secretaryPage, 'Amara is speaking')).toBeVisible();

    await guardPage.mouse.up();

    await expect(findText(secretaryPage, 'Hold to talk')).toBeVisible();
  });

  test('a second press says "Channel busy"', async ({ guardPage, secretaryPage }) => {
    await holdTalkButton(guardPage);
    await expect(findText(secretaryPage, 'Amara is speaking')).toBeVisible();

    await holdTalkButton(secretaryPage);

    await expect(findText(secretaryPage, 'Channel busy')).toBeVisible();
  });

  test('a guard on shift hears the channel from Home', async ({
    guard,
    openPhone,
    secretaryPage,
  }) => {
    const homePage = await openPhone(guard);
    await startShift(homePage);

    await holdTalkButton(secretaryPage);

    await expect(findText(homePage, 'Mei is speaking')).toBeVisible();
    await expectTone(homePage);
  });

  test("listeners stop waiting when the speaker's socket drops", async ({
    guardPage,
    secretaryPage,
  }) => {
    await holdTalkButton(guardPage);
    await expect(findText(secretaryPage, 'Amara is speaking')).toBeVisible();

    await setOnline(guardPage, false);

    await expect(findText(secretaryPage, 'Hold to talk')).toBeVisible();
  });

  test('a dropped listener shows "Reconnecting", recovers and plays no old audio', async ({
    admin,
    guardPage,
    openPhone,
    secretaryPage,
  }) => {
    const adminPage = await openTalk(await openPhone(admin));
    await setOnline(secretaryPage, false);
    await expect(findText(secretaryPage, 'Reconnecting')).toBeVisible();
    await holdTalkButton(guardPage);
    await expectTone(adminPage);
    await guardPage.mouse.up();
    await expect(findText(adminPage, 'Hold to talk')).toBeVisible();

    await setOnline(secretaryPage, true);

    await expect(findText(secretaryPage, '2 listening')).toBeVisible();
    expect(await countPlayedSegments(secretaryPage)).toBe(0);
  });
});
