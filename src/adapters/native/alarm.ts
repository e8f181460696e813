import type { AlarmAdapter } from '@/adapters/alarm';

export function createNativeAlarm(): AlarmAdapter {
  return {};
}
