import type { QueueBodies, QueueItem, QueueItemType } from './types';

export function filterItemsByType<Type extends QueueItemType>(
  items: QueueItem[],
  type: Type,
): QueueItem<QueueBodies[Type]>[] {
  return items.filter((item): item is QueueItem<QueueBodies[Type]> => item.type === type);
}
