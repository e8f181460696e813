import { buildScanEntry } from '../../../dev/testing/summary';
import { buildHistoryGroups } from '../historyRecords';

const NO_LOCAL_HISTORY = { endTimesById: new Map(), records: [] };

function getRecordIds(groups) {
  return groups.map(({ records }) => records.map(({ id }) => id));
}

describe('buildHistoryGroups', () => {
  it('puts an unsent record in time order within its shift', () => {
    const entries = [
      buildScanEntry({ at: '2027-01-07T23:00:00Z', id: 'late' }),
      buildScanEntry({ at: '2027-01-07T21:00:00Z', id: 'early' }),
    ];
    const records = [buildScanEntry({ at: '2027-01-07T22:00:00.000Z', id: 'unsent' })];

    const groups = buildHistoryGroups(entries, { ...NO_LOCAL_HISTORY, records });

    expect(getRecordIds(groups)).toEqual([['late', 'unsent', 'early']]);
  });

  it("groups off-shift records by the site's date, between the shifts", () => {
    const entries = [
      buildScanEntry({ at: '2027-01-08T14:00:00Z', id: 'afternoon', shift: null }),
      buildScanEntry({ at: '2027-01-08T10:00:00Z', id: 'morning', shift: null }),
      buildScanEntry({ id: 'onShift' }),
      buildScanEntry({ at: '2027-01-07T10:00:00Z', id: 'dayBefore', shift: null }),
    ];

    expect(getRecordIds(buildHistoryGroups(entries, NO_LOCAL_HISTORY))).toEqual([
      ['afternoon', 'morning'],
      ['onShift'],
      ['dayBefore'],
    ]);
  });

  it('ends a shift whose end the server does not have yet', () => {
    const shift = { endedAt: null, id: 'shift-1', startedAt: '2027-01-07T20:00:00Z' };
    const endTimesById = new Map([[shift.id, '2027-01-08T05:00:00Z']]);

    const [group] = buildHistoryGroups([buildScanEntry({ shift })], { endTimesById, records: [] });

    expect(group.shift.endedAt).toBe('2027-01-08T05:00:00Z');
  });

  it("keeps the server's times for a shift that an unsent record knows only by id", () => {
    const entry = buildScanEntry({ at: '2027-01-07T23:00:00Z' });
    const shift = { endedAt: null, id: entry.shift.id, startedAt: '2027-01-07T21:10:00Z' };
    const records = [buildScanEntry({ id: 'unsent', shift })];

    const [group] = buildHistoryGroups([entry], { ...NO_LOCAL_HISTORY, records });

    expect(group.shift).toEqual(entry.shift);
  });
});
