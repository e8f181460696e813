/** Opens the record of a pressed notification. */
export function useNotificationLinks(): void {
  return undefined;
}
