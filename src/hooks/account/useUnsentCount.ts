import { useAccount } from '@/hooks/account/contexts';
import { useQueueValue } from '@/hooks/sync';

/** The waiting and failed items of every queue. */
export function useUnsentCount(): number {
  const { records, sos, uploads } = useAccount().queues;
  const recordCount = useQueueValue(records, (queue) => queue.itemCount);
  const sosCount = useQueueValue(sos, (queue) => queue.itemCount);
  const uploadCount = useQueueValue(uploads, (queue) => queue.itemCount);
  return recordCount + sosCount + uploadCount;
}
