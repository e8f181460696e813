import { toZonedTime } from './timeFormats';

const NIGHT_END_HOUR = 8;

/** The ISO start date of the night in progress, or of the coming one during the day. */
export function getCurrentNight(time: number, timezone: string): string {
  const localTime = toZonedTime(time, timezone);
  return localTime.minus({ days: localTime.hour < NIGHT_END_HOUR ? 1 : 0 }).toFormat('yyyy-LL-dd');
}
