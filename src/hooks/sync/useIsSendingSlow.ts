import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/account/contexts';

const SLOW_SEND_MS = 4000;

/** True once the queues have held items for SLOW_SEND_MS. A faster delivery renders nothing. */
export function useIsSendingSlow(): boolean {
  const { queues } = useAccount();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const allQueues = Object.values(queues);
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateTimer(): void {
      if (allQueues.some((queue) => queue.itemCount > 0)) {
        timer ??= setTimeout(() => setIsSlow(true), SLOW_SEND_MS);
      } else {
        clearTimeout(timer);
        timer = undefined;
        setIsSlow(false);
      }
    }

    updateTimer();
    const unsubscribers = allQueues.map((queue) => queue.changes.subscribe(updateTimer));
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [queues]);

  return isSlow;
}
