import { findText, pressButton, scanCheckpoint, setOnline, startShift } from '../support/actions';
import { fetchScans, fetchShifts } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createTrackedShift, getQueuedItems, moveNorth } from '../support/tracking';

function parseTimes(records, fieldName) {
  return records.map((record) => Date.parse(record[fieldName]));
}

test('a shift made offline survives a reload and arrives with its original times', async ({
  guard,
  openPhone,
  site,
}) => {
  const page = await openPhone(guard);
  await expect(findText(page, '3 checkpoints')).toBeVisible();
  await setOnline(page, false);
  await startShift(page);
  for (const checkpoint of site.checkpoints) {
    await scanCheckpoint(page, checkpoint.qrPayload);
    await moveNorth(page, 60);
  }
  await pressButton(page, 'End shift');
  await pressButton(page, 'End shift now');
  const items = await getQueuedItems(page);
  const [[start], scans, pings, [end]] = ['shiftStart', 'scan', 'ping', 'shiftEnd'].map((type) =>
    items.filter((item) => item.type === type).map(({ body }) => body),
  );
  await page.reload();
  await expect(findText(page, `No network. ${items.length} items saved to send.`)).toBeVisible();
  expect(await fetchShifts(guard)).toEqual([]);
  const sentPings = [];
  let storedPingCount = 0;
  await page.route('**/api/pings', async (route) => {
    const response = await route.fetch();
    sentPings.push(...route.request().postDataJSON().pings);
    storedPingCount += (await response.json()).storedCount;
    await route.fulfill({ response });
  });

  await setOnline(page, true);

  await expect.poll(() => fetchShifts(guard)).toMatchObject([{ offline: true, status: 'ended' }]);
  const [shift] = await fetchShifts(guard);
  expect(Date.parse(shift.startedAt)).toBe(Date.parse(start.startedAt));
  expect(Date.parse(shift.endedAt)).toBe(Date.parse(end.endedAt));
  const storedScans = await fetchScans(guard);
  expect(storedScans.map(({ offline }) => offline)).toEqual([true, true, true]);
  expect(parseTimes(storedScans, 'scannedAt')).toEqual(parseTimes(scans, 'scannedAt'));
  expect(pings.length).toBeGreaterThanOrEqual(4);
  expect(sentPings).toEqual(pings.map((ping) => ({ ...ping, offline: true })));
  expect(storedPingCount).toBe(pings.length);
});

test("a guard's position appears on the admin's map", async ({ admin, guard, openPhone }) => {
  const adminPage = await openPhone(admin);
  await expect(findText(adminPage, 'Nobody is on shift')).toBeVisible();

  await startShift(await openPhone(guard));

  await expect(adminPage.getByRole('img', { name: 'Amara Okafor, live' })).toBeVisible({
    timeout: 25_000,
  });
});

test('a position older than 5 minutes is stale', async ({ admin, guard, openPhone, site }) => {
  await createTrackedShift(guard, site, [{ ageMinutes: 6, lat: 51.5, lng: 0.02 }]);

  const page = await openPhone(admin);

  await expect(page.getByRole('img', { name: 'Amara Okafor, stale position' })).toBeVisible();
});
