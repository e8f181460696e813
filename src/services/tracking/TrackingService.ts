import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { ShiftService } from '@/services/shift/ShiftService';

export class TrackingService implements AccountService {
  constructor(
    private readonly core: AccountCore,
    private readonly shifts: ShiftService,
  ) {}

  start(): (() => void)[] {
    return [];
  }
}
