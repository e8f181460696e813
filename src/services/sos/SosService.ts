import type { AccountCore, AccountService } from '@/services/account/AccountCore';

export class SosService implements AccountService {
  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    return [];
  }
}
