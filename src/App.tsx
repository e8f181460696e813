import type { ReactElement } from 'react';
import type { AccountManager } from '@/services/account/AccountManager';

import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, textVariants } from '@/assets/theme';
import { CrashBoundary } from '@/components/organisms/CrashBoundary';
import { FailureScreen } from '@/components/templates/FailureScreen';
import { AccountManagerContext, useAccountManager } from '@/hooks/account/contexts';
import { AccountRoot } from '@/navigation/AccountRoot';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RestoreFailureScreen } from '@/screens/RestoreFailure';
import { createQueryClient } from '@/services/account/queryCache';

const signedOutQueryClient = createQueryClient();

function AppContent(): null | ReactElement {
  const manager = useAccountManager();
  const status = useSyncExternalStore(manager.changes.subscribe, manager.getStatus);
  switch (status.kind) {
    case 'failed':
      return status.account ? (
        <AccountRoot
          account={status.account}
          failureScreen={<RestoreFailureScreen />}
          key={`sosOnly/${status.account.userId}`}
        />
      ) : (
        <RestoreFailureScreen />
      );
    case 'open':
      return <AccountRoot account={status.account} key={status.account.userId} />;
    case 'restoring':
      return null;
    case 'signedOut':
      return (
        <QueryClientProvider client={signedOutQueryClient}>
          <RootNavigator />
        </QueryClientProvider>
      );
  }
}

function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      animated={!isMotionReduced}
      duration={3000}
      floating
      position="top"
      statusBarHeight={insets.top}
      style={styles.toast}
      titleStyle={textVariants.bodyStrong}
    />
  );
}

interface Props {
  manager: AccountManager;
}

export function App({ manager }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <AccountManagerContext value={manager}>
          <CrashBoundary
            onError={manager.adapters.crashReports.reportError}
            renderFallback={(retry) => <FailureScreen onRetry={retry} />}
          >
            <AppContent />
          </CrashBoundary>
        </AccountManagerContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background, flex: 1 },
  toast: {
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    // The library's minimum height leaves one line of text above the center.
    minHeight: 0,
  },
});
