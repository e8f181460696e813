import type { Site } from '@/data/sites';
import type { Role } from '@/data/types';

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  guard: 'Guard',
  secretary: 'Secretary',
};

/** The server counts code points; `length` would count an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** 1 guard, 2 guards */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Replaces each space with a no-break space, so that `text` wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

export function formatInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** 2 guards, 1 secretary */
export function formatSiteStaff({ guardIds, secretaryIds }: Site): string {
  const guards = guardIds.length > 0 ? formatCount(guardIds.length, 'guard') : 'No guards yet';
  return secretaryIds.length > 0
    ? `${guards}, ${formatCount(secretaryIds.length, 'secretary', 'secretaries')}`
    : guards;
}

export function formatTimezone(timezone: string): string {
  return timezone.replace(/_/g, ' ');
}

/** 12 days left */
export function formatDaysLeft(dueAt: string, now: number): string {
  const dayCount = Math.round((Date.parse(dueAt) - now) / 86_400_000);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Due today';
}
