import type { ReactElement } from 'react';

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { FailureScreen } from '@/components/templates/FailureScreen';
import { useAccountManager } from '@/hooks/account/contexts';

export function RestoreFailureScreen(): ReactElement {
  const manager = useAccountManager();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  // iOS can launch the app in the background before the first unlock, when the keychain is locked.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void manager.restore();
      }
    });
    return () => subscription.remove();
  }, [manager]);

  async function retryRestore(): Promise<void> {
    await manager.restore();
    setHasRetryFailed(manager.getStatus().kind === 'failed');
  }

  return (
    <FailureScreen
      message={
        hasRetryFailed
          ? 'The app still cannot read what is saved. Restart the phone, then open the app again.'
          : 'The app could not read what is saved on this phone.'
      }
      onRetry={retryRestore}
    />
  );
}
