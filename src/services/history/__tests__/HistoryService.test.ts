import { defineHistoryQuery } from '@/data/history';
import { MAX_STORED_PAGE_COUNT } from '@/data/queries';

import { buildScanEntry } from '../../../../dev/testing/summary';
import { advanceTime, createSignedInRig, TestRig } from '../../../../dev/testing/TestRig';

function getHistoryQuery(rig) {
  return defineHistoryQuery(rig.account.apiClient);
}

function getCachedPages(rig) {
  return rig.account.queryClient.getQueryData(getHistoryQuery(rig).queryKey).pages;
}

async function createHistoryRig(getPage = () => ({ items: [], nextCursor: null })) {
  const rig = new TestRig();
  rig.server.setHandler('GET /history', getPage);
  await rig.signIn();
  return rig;
}

describe('HistoryService', () => {
  it("refreshes the history when a shift's end is delivered", async () => {
    const rig = await createHistoryRig();
    await rig.startShift();
    const page = { items: [buildScanEntry()], nextCursor: null };
    rig.server.setHandler('GET /history', () => page);

    await rig.account.shifts.endShift();
    await advanceTime();

    expect(getCachedPages(rig)).toEqual([page]);
  });

  it.each([
    [59, 1],
    [61, 2],
  ])(
    'after %i minutes, a refresh request leaves %i fetches in total',
    async (minutes, fetchCount) => {
      const rig = await createHistoryRig();
      jest.setSystemTime(Date.now() + minutes * 60_000);

      rig.account.refreshRequests.emit();
      await advanceTime();

      expect(rig.server.getRequests('GET /history')).toHaveLength(fetchCount);
    },
  );

  it('stores only the first pages of a long history', async () => {
    const rig = await createHistoryRig(() => ({ items: [buildScanEntry()], nextCursor: 'next' }));
    await rig.account.queryClient.prefetchInfiniteQuery({
      ...getHistoryQuery(rig),
      pages: 10,
      staleTime: 0,
    });
    rig.server.setFault(503);

    await rig.launchApp();

    expect(getCachedPages(rig)).toHaveLength(MAX_STORED_PAGE_COUNT);
  });

  it('fetches nothing for a secretary', async () => {
    const rig = await createSignedInRig('secretary');

    expect(rig.server.getRequests('GET /history')).toEqual([]);
  });
});
