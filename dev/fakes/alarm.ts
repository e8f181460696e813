import type { AlarmAdapter } from '@/adapters/alarm';

export class FakeAlarm implements AlarmAdapter {
  readonly name = 'alarm';
}
