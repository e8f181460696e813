import { denyPermission, findText, openTab, setOnline, startShift } from '../support/actions';
import { createSite, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { buildLongText, captureScreen } from '../support/screenshots';
import { holdTalkButton, openTalk, stallSockets } from '../support/talk';

/** Transmits noise of varying loudness. No pointer is down, so resizing does not end it. */
async function startSpeaking(page) {
  await page.evaluate(() => {
    const { talkAudio } = window.phone;
    talkAudio.usesBrowserAudio = false;
    window.accountManager.account.talk.startTransmission();
    const timer = setInterval(() => {
      const amplitude = 200 * 150 ** Math.random();
      const samples = Int16Array.from({ length: 1600 }, () => (Math.random() - 0.5) * amplitude);
      talkAudio.emitChunk(new Uint8Array(samples.buffer));
      if (!talkAudio.isCapturing) {
        clearInterval(timer);
      }
    }, 100);
  });
  await expect(findText(page, /^You're live, 0:(0[3-9]|[1-5])/)).toBeVisible();
}

test('a guard speaks', async ({ admin, guard, openPhone, secretary, site }) => {
  await createUser(admin, 'guard', 'Tomas Berg', [site.id]);
  const page = await openTalk(await openPhone(guard));
  await captureScreen(page, 'talk-nobody-listening');
  const secretaryPage = await openTalk(await openPhone(secretary));
  await captureScreen(page, 'talk-idle');
  await startSpeaking(page);
  await captureScreen(page, 'talk-live');
  await captureScreen(secretaryPage, 'talk-listening');
  await holdTalkButton(secretaryPage);
  await captureScreen(secretaryPage, 'talk-busy');
  await setOnline(page, false);
  await captureScreen(page, 'talk-reconnecting');
});

test('the microphone is denied', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await denyPermission(page, 'microphone');
  await captureScreen(await openTalk(page), 'talk-microphone-denied');
});

test('an admin who is the only member', async ({ admin, openPhone, site }) => {
  await createSite(admin, `${site.name} Annex`, []);
  const page = await openTalk(await openPhone(admin));
  await captureScreen(page, 'talk-only-member');
  await openTab(page, 'Profile');
  await setOnline(page, false);
  await openTab(page, 'Talk');
  await captureScreen(page, 'talk-offline');
});

test('the channel while loading', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await stallSockets(page);
  await openTab(page, 'Talk');
  await captureScreen(page, 'talk-loading');
});

test('the longest text', async ({ admin, openPhone }) => {
  const { id } = await createSite(admin, buildLongText('Consolidated Riverside Distribution', 80));
  const speakerName = buildLongText('Maximiliane Wolfeschlegelstein', 80);
  const page = await openPhone(await createUser(admin, 'guard', 'Amara Okafor', [id]));
  await startShift(page);
  const speaker = await createUser(admin, 'secretary', speakerName, [id]);
  await startSpeaking(await openTalk(await openPhone(speaker)));
  await captureScreen(page, 'talk-banner');
  await captureScreen(await openTalk(page), 'talk-long-text');
});
