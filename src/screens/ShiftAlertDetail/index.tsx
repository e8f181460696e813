export function ShiftAlertDetailScreen(): null {
  return null;
}
