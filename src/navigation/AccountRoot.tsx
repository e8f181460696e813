import type { ReactElement } from 'react';
import type { Account } from '@/services/account/Account';

import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { CrashBoundary } from '@/components/organisms/CrashBoundary';
import { SosOverlay } from '@/components/organisms/SosOverlay';
import { SosButtonBar } from '@/components/organisms/SosOverlay/SosButtonBar';
import { FailureScreen } from '@/components/templates/FailureScreen';
import { ModalSuppressionContext } from '@/components/templates/modalSuppression';
import { AccountContext, useAccount, useAccountState } from '@/hooks/account/contexts';
import { selectIsOverlayVisible, selectIsRaisedHere } from '@/store/sos';

import { RootNavigator } from './RootNavigator';

interface Props {
  account: Account;
  /** Replaces the navigator, for an account that runs only the SOS. */
  failureScreen?: ReactElement;
}

function AccountScreens({ failureScreen }: Pick<Props, 'failureScreen'>): ReactElement {
  const { adapters, role } = useAccount();
  const isExpired = useAccountState((state) => state.session.isExpired);
  const isCovered = useAccountState(selectIsOverlayVisible);
  const isRaisedHere = useAccountState(selectIsRaisedHere);

  function renderFailure(screen: ReactElement): ReactElement {
    return (
      <>
        {screen}
        {role === 'guard' && !isExpired && (
          <SosButtonBar explanation="In danger? Hold SOS. It still works." />
        )}
      </>
    );
  }

  return (
    <>
      <View
        // Otherwise the view exists only while covered, and each SOS reparents the native stack.
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {failureScreen ? (
          renderFailure(failureScreen)
        ) : (
          <CrashBoundary
            onError={adapters.crashReports.reportError}
            renderFallback={(retry) => renderFailure(<FailureScreen onRetry={retry} />)}
          >
            <ModalSuppressionContext value={isCovered && isRaisedHere}>
              <RootNavigator role={isExpired ? undefined : role} />
            </ModalSuppressionContext>
          </CrashBoundary>
        )}
      </View>
      {role === 'guard' && <SosOverlay />}
    </>
  );
}

export function AccountRoot({ account, failureScreen }: Props): ReactElement {
  return (
    <AccountContext value={account}>
      <StoreProvider store={account.store}>
        <QueryClientProvider client={account.queryClient}>
          <AccountScreens failureScreen={failureScreen} />
        </QueryClientProvider>
      </StoreProvider>
    </AccountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
