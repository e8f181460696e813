import { findText, openSite, pressButton, setOnline, signInWithTokens } from '../support/actions';
import { postShift, signInDemoUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { editReply } from '../support/routes';
import { captureScreen } from '../support/screenshots';

const HALF_HOUR_MS = 30 * 60_000;
const ROUND_COUNT = 28;

/**
 * Replaces a night's rounds with those of two 14-hour shifts, one round every 30 minutes.
 * The third checkpoint's scans are flagged.
 */
function addHalfHourRounds(summary) {
  const rounds = ['Amara Okafor', 'Tomas Berg'].flatMap((guardName) =>
    Array.from({ length: ROUND_COUNT }, (_, index) => ({
      dueAt: new Date(Date.parse(summary.startsAt) + (index + 1) * HALF_HOUR_MS),
      guardName,
      number: index + 1,
      shiftId: guardName,
    })),
  );
  const checkpoints = summary.checkpoints.map((checkpoint, row) => ({
    ...checkpoint,
    roundResults: rounds.map((_, index) =>
      checkpoint.isMissed || (row % 3 === 1 && index % 9 === 4) ? 'missed' : 'scanned',
    ),
    scans: checkpoint.scans.map((scan) => ({
      ...scan,
      flags: row === 2 ? ['distant_position'] : [],
    })),
  }));
  const roundCompletion = { completeCount: 48, totalCount: rounds.length };
  return { ...summary, checkpoints, roundCompletion, rounds };
}

async function openLastNight(page) {
  await pressButton(page, /^Choose a night/);
  await pressButton(page, 'Go to tonight');
  await pressButton(page, 'Previous night');
}

test.slow();

test('the rounds of a demo night', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoUser('mei'));
  await openLastNight(page);
  await captureScreen(page, 'rounds-summary-table', 'Checkpoint');
  await pressButton(page, /^Reception/);
  await captureScreen(page, 'rounds-summary-sheet');
});

test('28 rounds for each of two guards', async ({ openPhone }) => {
  const page = await openPhone();
  await page.route('**/summary?*', editReply(addHalfHourRounds));
  await signInWithTokens(page, await signInDemoUser('mei'));
  await openLastNight(page);
  await captureScreen(page, 'rounds-many');
  await captureScreen(page, 'rounds-many-table', 'Checkpoint');
  await pressButton(page, /^Reception/);
  await captureScreen(page, 'rounds-many-sheet');
});

test("a site's round interval", async ({ admin, openPhone, site }) => {
  const page = await openPhone(admin);
  await openSite(page, site.name);
  await pressButton(page, 'Edit site');
  await pressButton(page, /^Rounds/);
  await captureScreen(page, 'rounds-interval-sheet');
  await page.getByRole('radio', { name: 'One round every 2 hours' }).click();
  await setOnline(page, false);
  await pressButton(page, 'Save site');
  await captureScreen(page, 'rounds-site-form-offline');
  await setOnline(page, true);
  await pressButton(page, 'Save site');
  await expect(page.getByRole('button', { name: 'Save site' })).toBeHidden();
  await expect(findText(page, 'One round every 2 hours')).toBeVisible();
  await captureScreen(page, 'rounds-site');
});

test('an overdue round', async ({ admin, guard, openPhone, site }) => {
  const shift = await postShift(guard, site);
  const alert = {
    guardName: 'Amara Okafor',
    guardPhone: '+44 7700 900102',
    id: shift.id,
    kind: 'round_overdue',
    raisedAt: shift.startedAt,
    roundNumber: 3,
    shiftId: shift.id,
    siteId: site.id,
    siteName: site.name,
    siteTimezone: site.timezone,
    startedAt: shift.startedAt,
  };
  const page = await openPhone();
  await page.route(
    '**/api/patrol-alerts?*',
    editReply((json) => ({ ...json, items: [alert] })),
  );
  await signInWithTokens(page, admin);
  await captureScreen(page, 'rounds-dashboard');
  await pressButton(page, /^Round overdue/);
  await captureScreen(page, 'rounds-alert');
  await setOnline(page, false);
  await pressButton(page, 'Acknowledge');
  await captureScreen(page, 'rounds-alert-offline');
});
