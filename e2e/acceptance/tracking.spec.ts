import { findText, pressButton, scanCheckpoint, setOnline, startShift } from '../support/actions';
import { fetchScans, fetchShifts } from '../support/api';
import { test as base, expect } from '../support/fixtures';
import { createTrackedShift, getQueuedItems, moveNorth } from '../support/tracking';

const test = base.extend({
  /** A phone that worked a whole shift offline and was then reloaded, and the items that it queued. */
  offlineShift: async ({ guard, openPhone, site }, provide) => {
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
    await page.reload();
    await expect(findText(page, 'Off shift')).toBeVisible();
    await provide({ items, page });
  },
});

async function reconnectUntilEnded(page, guard) {
  await setOnline(page, true);
  await expect.poll(() => fetchShifts(guard)).toMatchObject([{ offline: true, status: 'ended' }]);
}

function getBodies(items, type) {
  return items.filter((item) => item.type === type).map(({ body }) => body);
}

function parseTimes(records, fieldName) {
  return records.map((record) => Date.parse(record[fieldName]));
}

test.describe('A shift made offline', () => {
  test('survives a reload', async ({ offlineShift: { items, page } }) => {
    await expect(findText(page, `No network. ${items.length} items saved to send.`)).toBeVisible();
  });

  test('arrives with its original times', async ({ guard, offlineShift: { items, page } }) => {
    await reconnectUntilEnded(page, guard);

    const shifts = await fetchShifts(guard);
    expect(parseTimes(shifts, 'startedAt')).toEqual(
      parseTimes(getBodies(items, 'shiftStart'), 'startedAt'),
    );
    expect(parseTimes(shifts, 'endedAt')).toEqual(
      parseTimes(getBodies(items, 'shiftEnd'), 'endedAt'),
    );
  });

  test('delivers its scans with their original times', async ({
    guard,
    offlineShift: { items, page },
  }) => {
    await reconnectUntilEnded(page, guard);

    const scans = await fetchScans(guard);
    expect(scans.map(({ offline }) => offline)).toEqual([true, true, true]);
    expect(parseTimes(scans, 'scannedAt')).toEqual(
      parseTimes(getBodies(items, 'scan'), 'scannedAt'),
    );
  });

  test('delivers every ping once', async ({ guard, offlineShift: { items, page } }) => {
    const pings = getBodies(items, 'ping');
    const sentPings = [];
    let storedPingCount = 0;
    await page.route('**/api/pings', async (route) => {
      const response = await route.fetch();
      sentPings.push(...route.request().postDataJSON().pings);
      storedPingCount += (await response.json()).storedCount;
      await route.fulfill({ response });
    });

    await reconnectUntilEnded(page, guard);

    expect(pings.length).toBeGreaterThanOrEqual(4);
    expect(sentPings).toEqual(pings.map((ping) => ({ ...ping, offline: true })));
    expect(storedPingCount).toBe(pings.length);
  });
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
