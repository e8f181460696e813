import { openTab, scanCheckpoint, setOnline, startShift } from '../support/actions';
import { test } from '../support/fixtures';
import { createIncident } from '../support/incidents';
import { createLongTextShift } from '../support/longTextShift';
import { saveDraft } from '../support/reports';
import { captureScreen } from '../support/screenshots';
import { getPastTime, startPastShift } from '../support/summary';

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
  await saveDraft(page, site, 'Open window');
  await page.evaluate(async (siteId) => {
    const { reports } = window.accountManager.account;
    const fields = { category: 'theft', description: '', severity: 'low', title: 'Pallet missing' };
    await reports.submitReport(reports.buildDraft(siteId, ''), fields);
  }, site.id);
  await openTab(page, 'History');
  await captureScreen(page, 'history-offline');
});

test('the history with the longest text', async ({ admin, openPhone, site }) => {
  const { guard, shift } = await createLongTextShift(admin, site);
  await shift.endShift(getPastTime(23));
  const page = await openPhone(guard);
  await openTab(page, 'History');
  await captureScreen(page, 'history-long-text');
});
