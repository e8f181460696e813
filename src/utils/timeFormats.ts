import { DateTime, Duration } from 'luxon';

/** `time` is an ISO string or Unix milliseconds. With no `timezone`, the phone's is used. */
export function toZonedTime(time: number | string, timezone?: string): DateTime {
  return DateTime.fromJSDate(new Date(time), { zone: timezone }).setLocale('en-US');
}

/** 01:42 */
export function formatTime(time: number | string, timezone?: string): string {
  return toZonedTime(time, timezone).toFormat('HH:mm');
}

/** Fri 20:00 */
export function formatWeekdayTime(time: number | string, timezone?: string): string {
  return toZonedTime(time, timezone).toFormat('ccc HH:mm');
}

/** 8 Jan, 20:00 */
export function formatDateTime(time: number | string, timezone?: string): string {
  return toZonedTime(time, timezone).toFormat('d LLL, HH:mm');
}

/** 42 min, or 3 h 5 min */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatGreeting(time: number, timezone?: string): string {
  const { hour } = toZonedTime(time, timezone);
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** 0:24 */
export function formatStopwatch(durationMs: number): string {
  return Duration.fromMillis(Math.max(0, durationMs)).toFormat('m:ss');
}

/** just now, or 7 min ago */
export function formatAge(ageMs: number): string {
  return ageMs < 60_000 ? 'just now' : `${formatDuration(ageMs)} ago`;
}
