import { useQueueTotal } from '@/hooks/sync';

/** The waiting and failed items of every queue. */
export function useUnsentCount(): number {
  return useQueueTotal((queue) => queue.itemCount);
}
