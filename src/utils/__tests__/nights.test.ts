import {
  addNights,
  buildCalendarWeeks,
  formatNight,
  getCurrentNight,
  parseNight,
  toNight,
} from '../nights';

describe('nights', () => {
  it.each([
    ['2027-01-09T07:59:00+05:30', '2027-01-08'],
    ['2027-01-09T08:00:00+05:30', '2027-01-09'],
  ])('at %s the current night is %s', (time, expectedNight) => {
    expect(getCurrentNight(Date.parse(time), 'Asia/Kolkata')).toBe(expectedNight);
  });

  it('subtracts a night across a year boundary', () => {
    expect(addNights('2027-01-01', -1)).toBe('2026-12-31');
  });

  it.each([
    ['2027-01-08', 'Fri 8 to Sat 9 Jan'],
    ['2027-01-31', 'Sun 31 Jan to Mon 1 Feb'],
    ['2026-12-24', 'Thu 24 to Fri 25 Dec 2026'],
  ])('formats the night of %s', (night, expectedText) => {
    expect(formatNight(night, '2027-02-10')).toBe(expectedText);
  });

  it('lays out a month that spans six weeks, Monday first', () => {
    const dates = buildCalendarWeeks(parseNight('2027-05-15')).flat();

    expect([toNight(dates[0]), toNight(dates.at(-1))]).toEqual(['2027-04-26', '2027-06-06']);
  });
});
