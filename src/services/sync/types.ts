import type { Schemas } from '@/data/types';
import type { LocalAttachment, SubmittedReport } from '@/utils/reportRules';

/** The body of each type of item. Both are stored, so a change to either needs a migration. */
export interface QueueBodies {
  attachment: LocalAttachment & { incidentId: string };
  ping: Schemas['PingCreate'];
  quickResponse: Schemas['EmergencyResponseCreate'];
  report: SubmittedReport;
  scan: Schemas['ScanCreate'] & { checkpointId: string };
  shiftEnd: { endedAt: string; shiftId: string };
  shiftStart: Schemas['ShiftCreate'];
  sos: Schemas['SosCreate'] & { startedAt: string };
  sosResolution: { alertId: string; resolvedAt: string };
}

export type QueueItemType = keyof QueueBodies;

export interface NewQueueItem<Body> {
  body: Body;
  /** The id of an item that must be delivered first, such as a scan's shift. */
  dependsOn?: string;
  id: string;
  /** What the guard reads in the list of unsent items. */
  label: string;
  /** True for an item that has already waited in another queue. */
  offline?: boolean;
}

/** Stored as JSON, one key per item. */
export interface QueueItem<Body = unknown> extends NewQueueItem<Body> {
  createdAt: string;
  /** The server's errorCode. A failed item waits for Retry or Discard. */
  failureCode?: string;
  /** The item could not be sent when it was made. */
  offline: boolean;
  sequence: number;
  type: QueueItemType;
}

export type QueueBatch<Body> = [QueueItem<Body>, ...QueueItem<Body>[]];

export interface QueueItemHandler<Body> {
  /** Consecutive items of the type go in one request, up to this many. The default is 1. */
  maxBatchSize?: number;
  /** Called once the item has left the queue. */
  onDelivered?(item: QueueItem<Body>): void;
  onDiscarded?(item: QueueItem<Body>): void;
  onFailed?(item: QueueItem<Body>): void;
  /**
   * Resolves when the server has the items, except those passed to `markFailed`. It must be safe
   * to repeat.
   */
  send(
    items: QueueBatch<Body>,
    markFailed: (id: string, failureCode: string) => void,
  ): Promise<void>;
  /** Enqueuing this type keeps a pending retry timer. Any other type triggers an attempt at once. */
  waitsForBackoff?: boolean;
}

/** A typed view of the items of one type. */
export interface QueueWriter<Body> {
  /**
   * Stores the item and starts sending. With `finalBody`, the item keeps its position in the queue
   * and waits for that body; `body` is what a restart in the meantime sends.
   */
  enqueue(item: NewQueueItem<Body>, finalBody?: Promise<Body>): Promise<void>;
  getItems(): QueueItem<Body>[];
}
