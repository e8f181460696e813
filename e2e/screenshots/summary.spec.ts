import { openTab, pressButton, scanCheckpoint, setOnline, startShift } from '../support/actions';
import { createSite, createUser, signInDemoUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createIncident } from '../support/incidents';
import { buildLongText, captureScreen } from '../support/screenshots';
import { getPastTime, pickNight, scrollList, startPastShift } from '../support/summary';

test('the summary of a demo night', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoUser('mei'));
  await pressButton(page, /^Choose a night/);
  await captureScreen(page, 'summary-calendar');
  await pressButton(page, 'Go to tonight');
  await captureScreen(page, 'summary-tonight');
  await pressButton(page, 'Previous night');
  await captureScreen(page, 'summary');
  await scrollList(page, 3000);
  await captureScreen(page, 'summary-events');
});

test('the summary while loading, offline and failed', async ({ openPhone, secretary }) => {
  const page = await openPhone(secretary);
  await expect(page.getByRole('img', { name: /checked$/ })).toBeVisible();
  await page.route('**/summary?*', () => undefined);
  await pressButton(page, 'Previous night');
  await captureScreen(page, 'summary-loading');
  await setOnline(page, false);
  await pressButton(page, 'Previous night');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'summary-error');
});

test('the summary and the history with the longest text', async ({ admin, openPhone, site }) => {
  const longSite = await createSite(
    admin,
    buildLongText('Consolidated Riverside Distribution', 80),
    [buildLongText('North perimeter fence', 60), 'Reception'],
  );
  const guardName = buildLongText('Maximiliane Wolfeschlegelstein', 80);
  const guard = await createUser(admin, 'guard', guardName, [longSite.id, site.id]);
  const shift = await startPastShift(guard, longSite, getPastTime(16));
  const [fence, reception] = longSite.checkpoints;
  await shift.scanCheckpoint(reception, getPastTime(16, 30));
  await shift.scanCheckpoint(fence, getPastTime(20, 5), { offline: true });
  await shift.scanCheckpoint(fence, getPastTime(22, 5), { lat: 51.507, mocked: true });
  await shift.sendResolvedSos(getPastTime(22, 10));
  await shift.sendQuickResponse(getPastTime(22, 20), buildLongText('Two people at the fence', 140));
  await createIncident(guard, longSite, {
    occurredAt: getPastTime(22, 30),
    shiftId: shift.id,
    title: buildLongText('Broken lock on the gate', 80),
  });

  const page = await openPhone(admin);
  await openTab(page, 'Summary');
  await pickNight(page, getPastTime(20));
  await captureScreen(page, 'summary-long-text');
  await pressButton(page, /^North perimeter/);
  await captureScreen(page, 'summary-scans');
  await pressButton(page, 'Done');
  await scrollList(page, 750);
  await captureScreen(page, 'summary-long-events');
  await scrollList(page, 3000);
  await captureScreen(page, 'summary-daytime');

  await shift.endShift(getPastTime(23));
  const guardPage = await openPhone(guard);
  await openTab(guardPage, 'History');
  await captureScreen(guardPage, 'history-long-text');
});

test('the history', async ({ guard, openPhone, site }) => {
  const page = await openPhone(guard);
  await openTab(page, 'History');
  await captureScreen(page, 'history-empty');

  const shift = await startPastShift(guard, site, getPastTime(20));
  await shift.scanCheckpoint(site.checkpoints[0], getPastTime(20, 5));
  await createIncident(guard, site, { occurredAt: getPastTime(21), shiftId: shift.id });
  await shift.endShift(getPastTime(23, 2));
  await openTab(page, 'Home');
  await startShift(page);
  await scanCheckpoint(page, site.checkpoints[0].qrPayload);
  await openTab(page, 'History');
  await captureScreen(page, 'history');

  await setOnline(page, false);
  await openTab(page, 'Home');
  await scanCheckpoint(page, site.checkpoints[1].qrPayload);
  await page.evaluate(async (siteId) => {
    const { reports } = window.accountManager.account;
    await reports.updateDraft(reports.buildDraft(siteId, ''), { title: 'Open window' });
    const fields = { category: 'theft', description: '', severity: 'low', title: 'Pallet missing' };
    await reports.submitReport(reports.buildDraft(siteId, ''), fields);
  }, site.id);
  await openTab(page, 'History');
  await captureScreen(page, 'history-offline');
});
