import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '@/assets/theme';

interface Props extends Omit<RefreshControlProps, 'onRefresh' | 'refreshing'> {
  onRefresh: () => Promise<unknown>;
}

/** Spins only for a pull, not for a background refetch. On Android a scroll view adds `children`. */
export function PullToRefresh({ onRefresh, ...props }: Props): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      colors={[colors.accentText]}
      onRefresh={handleRefresh}
      progressBackgroundColor={colors.surfaceRaised}
      refreshing={isRefreshing}
      tintColor={colors.accentText}
    />
  );
}
