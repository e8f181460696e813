import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

import { useEffect, useRef } from 'react';

import { useOpenSosQuery } from '@/hooks/alerts';
import { isSosUnacknowledged } from '@/utils/sosAlerts';

/** The Dashboard has no SOS banner, so a new SOS scrolls the list back to its card. */
export function useScrollToNewSos<Item>(): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const alerts = useOpenSosQuery().data ?? [];
  const unacknowledgedIds = alerts
    .filter(isSosUnacknowledged)
    .map(({ id }) => id)
    .join(',');
  useEffect(() => {
    if (unacknowledgedIds !== '') {
      listRef.current?.scrollToTop();
    }
  }, [unacknowledgedIds]);
  return listRef;
}
