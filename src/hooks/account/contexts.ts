import type { Adapters } from '@/adapters';
import type { Account } from '@/services/account/Account';
import type { AccountManager } from '@/services/account/AccountManager';
import type { AccountState } from '@/store';

import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

export const AccountManagerContext = createContext<AccountManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useAccountManager(): AccountManager {
  const manager = useContext(AccountManagerContext);
  if (!manager) {
    throw new Error('useAccountManager was called outside AccountManagerContext');
  }
  return manager;
}

export function useAdapters(): Adapters {
  return useAccountManager().adapters;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount was called while no account is open');
  }
  return account;
}

export const useAccountState = useSelector.withTypes<AccountState>();
