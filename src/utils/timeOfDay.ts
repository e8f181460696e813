/** Reads a 24-hour time as people type it: 01:42, 1.42, 1 42, 142 or 0142. */
export function parseTimeOfDay(text: string): undefined | { hour: number; minute: number } {
  const match = /^([01]?\d|2[0-3])[\s:.,h]?([0-5]\d)$/.exec(text.trim());
  return match ? { hour: Number(match[1]), minute: Number(match[2]) } : undefined;
}
