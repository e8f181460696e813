import type { ReactElement } from 'react';
import type { Account } from '@/services/account/Account';

import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { SosOverlay } from '@/components/organisms/SosOverlay';
import { AccountContext, useAccount, useAccountState } from '@/hooks/account/contexts';
import { selectIsOverlayVisible } from '@/store/sos';

import { RootNavigator } from './RootNavigator';

function AccountScreens(): ReactElement {
  const { role } = useAccount();
  const isExpired = useAccountState((state) => state.session.isExpired);
  const isCovered = useAccountState(selectIsOverlayVisible);
  return (
    <>
      <View
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        <RootNavigator role={isExpired ? undefined : role} />
      </View>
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

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
