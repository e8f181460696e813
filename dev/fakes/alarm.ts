import type { AlarmAdapter } from '@/adapters/alarm';

export class FakeAlarm implements AlarmAdapter {
  isRinging = false;

  startAlarm(): void {
    this.isRinging = true;
  }

  stopAlarm(): void {
    this.isRinging = false;
  }
}
