import type { AccountCore, AccountService } from '@/services/account/AccountCore';

export class ReportService implements AccountService {
  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    return [];
  }
}
