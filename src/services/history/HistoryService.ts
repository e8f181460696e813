import type { AccountCore, AccountService } from '@/services/account/AccountCore';

export class HistoryService implements AccountService {
  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    return [];
  }
}
