import { findText, pressButton, setOnline, signInWithTokens, startShift } from '../support/actions';
import { createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { expectPlaybackToAdvance, fetchIncidents, openIncident } from '../support/incidents';
import {
  fetchInkMap,
  pickFromLibrary,
  recordAudio,
  recordVideo,
  signReport,
  startReport,
} from '../support/reports';

const TITLE = 'Broken lock on gate 2';
// A horizontal line at the top left, and a vertical one at the right.
// prettier-ignore
const STROKES = [[[0.1, 0.3], [0.5, 0.3]], [[0.8, 0.2], [0.8, 0.9]]];

async function waitForCompleteIncident(admin) {
  await expect.poll(() => fetchIncidents(admin)).toMatchObject([{ mediaPending: false }]);
  const [{ id }] = await fetchIncidents(admin);
  return admin.callApi('GET', `/incidents/${id}`);
}

test.describe('Check 8: incident with media', () => {
  test('the admin plays the audio and video of a signed report', async ({
    admin,
    guard,
    openPhone,
  }) => {
    const guardPage = await openPhone(guard);
    await startShift(guardPage);
    await startReport(guardPage, TITLE);
    await recordAudio(guardPage);
    await recordVideo(guardPage);
    await signReport(guardPage, STROKES);

    await pressButton(guardPage, 'Submit report');

    const { attachments } = await waitForCompleteIncident(admin);
    expect(attachments.find(({ kind }) => kind === 'audio').durationS).toBeCloseTo(20, 0);
    const adminPage = await openPhone(admin);
    await openIncident(adminPage, TITLE);
    await expectPlaybackToAdvance(adminPage, 'audio');
    await expectPlaybackToAdvance(adminPage, 'video');
    await expect(
      adminPage.getByRole('img', { name: 'Signature of Amara Okafor' }).last(),
    ).toBeVisible();
  });
});

test('the stored signature holds the drawn strokes and nothing else', async ({
  admin,
  guard,
  openPhone,
}) => {
  const page = await openPhone(guard);
  await startReport(page, TITLE);
  await signReport(page, STROKES);

  await pressButton(page, 'Submit report');

  const hasInk = await fetchInkMap((await waitForCompleteIncident(admin)).attachments[0]);
  expect({
    betweenStrokes: hasInk([0.65, 0.25]),
    firstStroke: hasInk([0.3, 0.3]),
    guideLine: hasInk([0.3, 0.75]),
    secondStroke: hasInk([0.8, 0.6]),
  }).toEqual({ betweenStrokes: false, firstStroke: true, guideLine: false, secondStroke: true });
});

test.describe('Check 9: length limit', () => {
  test('a video of 90 seconds is rejected', async ({ guard, openPhone }) => {
    const page = await openPhone(guard);
    await pressButton(page, 'Report incident');

    await pickFromLibrary(page, 'longVideo');

    await expect(findText(page, 'Video max 60 s')).toBeVisible();
    await expect(findText(page, '0 of 5')).toBeVisible();
  });
});

test('a 101 MB file is refused and the report still submits', async ({
  admin,
  guard,
  openPhone,
}) => {
  const page = await openPhone(guard);
  await startReport(page, TITLE);

  await pickFromLibrary(page, 'oversizedVideo');
  await expect(findText(page, 'File max 100 MB')).toBeVisible();
  await pressButton(page, 'Submit report');

  expect(await waitForCompleteIncident(admin)).toMatchObject({ attachments: [], title: TITLE });
});

test('a draft plays its recording after a restart', async ({ guard, openPhone }) => {
  const page = await openPhone(guard);
  await startReport(page, TITLE);
  await recordAudio(page);

  await page.reload();

  await pressButton(page, /^1 draft report/);
  await pressButton(page, new RegExp(`^${TITLE}`));
  await expectPlaybackToAdvance(page, 'audio');
});

test('a report submitted offline arrives with its photo after a restart', async ({
  admin,
  guard,
  openPhone,
}) => {
  const page = await openPhone(guard);
  await startReport(page, TITLE);
  await setOnline(page, false);
  await pressButton(page, 'Photo');
  await expect(findText(page, '1 of 5')).toBeVisible();
  await pressButton(page, 'Submit report');
  await expect(findText(page, /^Report saved/)).toBeVisible();

  await page.reload();
  await setOnline(page, true);

  expect(await waitForCompleteIncident(admin)).toMatchObject({
    attachments: [{ kind: 'photo', uploadState: 'done' }],
    offline: true,
  });
});

test("guard B sees none of guard A's drafts", async ({ admin, guard, openPhone, site }) => {
  const secondGuard = await createUser(admin, 'guard', 'Tomas Berg', [site.id]);
  const page = await openPhone(guard);
  await startReport(page, TITLE);
  await expect(findText(page, 'Draft saved')).toBeVisible();

  await signInWithTokens(page, secondGuard);

  await expect(findText(page, /, Tomas$/)).toBeVisible();
  await expect(findText(page, TITLE)).toHaveCount(0);
  await signInWithTokens(page, guard);
  await expect(findText(page, TITLE)).toBeVisible();
});
