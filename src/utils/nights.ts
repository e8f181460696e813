import { DateTime } from 'luxon';

import { toZonedTime } from './timeFormats';

const NIGHT_END_HOUR = 8;
const DAYS_PER_WEEK = 7;

/** A night is an ISO date with no time zone. UTC keeps clock changes out of its arithmetic. */
export function parseNight(night: string): DateTime {
  return DateTime.fromISO(night, { locale: 'en-US', zone: 'utc' });
}

export function toNight(date: DateTime): string {
  return date.toFormat('yyyy-LL-dd');
}

/** The ISO start date of the night in progress, or of the coming one during the day. */
export function getCurrentNight(time: number, timezone: string): string {
  const localTime = toZonedTime(time, timezone);
  return toNight(localTime.minus({ days: localTime.hour < NIGHT_END_HOUR ? 1 : 0 }));
}

export function addNights(night: string, nightCount: number): string {
  return toNight(parseNight(night).plus({ days: nightCount }));
}

/** Fri 8 to Sat 9 Jan. The year is added when it is not that of `currentNight`. */
export function formatNight(night: string, currentNight: string): string {
  const start = parseNight(night);
  const end = start.plus({ days: 1 });
  const year = end.year === parseNight(currentNight).year ? '' : ` ${end.year}`;
  const startFormat = start.hasSame(end, 'month') ? 'ccc d' : 'ccc d LLL';
  return `${start.toFormat(startFormat)} to ${end.toFormat('ccc d LLL')}${year}`;
}

/** Six weeks, Monday first, that contain all of `month`. Every month then has the same height. */
export function buildCalendarWeeks(month: DateTime): DateTime[][] {
  const firstDate = month.startOf('month').startOf('week');
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      firstDate.plus({ days: dayIndex, weeks: weekIndex }),
    ),
  );
}
