import type { ReactElement } from 'react';
import type { Account } from '@/services/account/Account';

import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider } from 'react-redux';

import { SosOverlay } from '@/components/organisms/SosOverlay';
import { AccountContext, useAccount, useAccountState } from '@/hooks/account/contexts';

import { RootNavigator } from './RootNavigator';

function AccountScreens(): ReactElement {
  const { role } = useAccount();
  const isExpired = useAccountState((state) => state.session.isExpired);
  return (
    <>
      <RootNavigator role={isExpired ? undefined : role} />
      {role === 'guard' && <SosOverlay />}
    </>
  );
}

interface Props {
  account: Account;
}

export function AccountRoot({ account }: Props): ReactElement {
  return (
    <AccountContext value={account}>
      <StoreProvider store={account.store}>
        <QueryClientProvider client={account.queryClient}>
          <AccountScreens />
        </QueryClientProvider>
      </StoreProvider>
    </AccountContext>
  );
}
