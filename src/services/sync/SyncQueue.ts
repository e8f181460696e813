import type { CrashReportsAdapter } from '@/adapters/crashReports';
import type { AccountStorage } from '@/services/account/AccountStorage';
import type { ServerClock } from '@/services/account/ServerClock';
import type {
  NewQueueItem,
  QueueBatch,
  QueueBodies,
  QueueItem,
  QueueItemHandler,
  QueueItemType,
  QueueWriter,
} from './types';

import { ApiError, isRefusal } from '@/data/ApiError';
import { computeBackoffMs } from '@/utils/backoff';
import { Emitter } from '@/utils/Emitter';
import { awaitWithTimeout } from '@/utils/timeouts';

import { filterItemsByType } from './queueItems';
import { QueueStore } from './QueueStore';

const DEFAULT_MAX_RETRY_DELAY_MS = 60_000;

interface QueueOptions {
  /** Send every item in a request of its own, concurrently, and retry a refused one too. */
  isUrgent?: boolean;
  maxRetryDelayMs?: number;
  name: string;
}

interface QueueDependencies {
  clock: ServerClock;
  crashReports: CrashReportsAdapter;
  isOnline: () => boolean;
  storage: AccountStorage;
}

/**
 * Stores each write, then sends in order, one request at a time. A timeout, 5xx or 401 keeps the
 * item and backs off, with no attempt limit. Another 4xx marks it failed and the rest continue.
 * With `isUrgent`, an item waits only for the one that it depends on, and never fails.
 */
export class SyncQueue {
  readonly changes = new Emitter();
  /** Emits the type of each item that the server has accepted. */
  readonly deliveries = new Emitter<[QueueItemType]>();

  private currentDrain: null | Promise<void> = null;
  private failureCount = 0;
  private readonly handlers = new Map<QueueItemType, QueueItemHandler<unknown>>();
  /** By item id. Each resolves once its item has its final body and can be sent. */
  private readonly holds = new Map<string, Promise<void>>();
  /** Only an urgent queue has several. */
  private readonly inFlightIds = new Set<string>();
  private isRunning = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly store: QueueStore;

  constructor(
    private readonly options: QueueOptions,
    private readonly dependencies: QueueDependencies,
  ) {
    this.store = new QueueStore(dependencies.storage, `queue/${options.name}/`, () =>
      this.changes.emit(),
    );
  }

  get failedCount(): number {
    return this.store.failedCount;
  }

  /** The last attempt did not deliver, and another is scheduled. */
  get isStalled(): boolean {
    return this.failureCount > 0;
  }

  /** Waiting and failed items. */
  get itemCount(): number {
    return this.store.itemCount;
  }

  /** Call it before `start`, so that restored items find their handler. */
  register<Type extends QueueItemType>(
    type: Type,
    handler: QueueItemHandler<QueueBodies[Type]>,
  ): QueueWriter<QueueBodies[Type]> {
    this.handlers.set(type, handler);
    return {
      enqueue: (item, finalBody) => this.enqueue(type, item, finalBody),
      getItems: () => filterItemsByType(this.getItems(), type),
    };
  }

  restore(): Promise<void> {
    return this.store.restore();
  }

  start(): (() => void)[] {
    this.isRunning = true;
    const stop = (): void => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
    };
    return [stop];
  }

  getItem(id: string): QueueItem | undefined {
    return this.store.getItem(id);
  }

  /** Returns the same array until the queue changes. */
  readonly getItems = (): QueueItem[] => this.store.getItems();

  /** Sends now, skipping any backoff. */
  flush(): void {
    clearTimeout(this.retryTimer);
    if (this.options.isUrgent) {
      this.getItems().forEach((item) => void this.sendUrgentItem(item));
      return;
    }
    // Deferred, so that currentDrain is set before drainItems clears it.
    this.currentDrain ??= Promise.resolve().then(() => this.drainItems());
  }

  /** Resolves when an ordered queue can send nothing more for now, or after `timeoutMs`. */
  async waitUntilIdle(timeoutMs: number): Promise<void> {
    const drain = Promise.all(this.holds.values()).then(() => this.currentDrain);
    await awaitWithTimeout(drain, timeoutMs);
  }

  async retryItem(id: string): Promise<void> {
    const write = this.store.updateItem(id, { failureCode: undefined });
    this.flush();
    await write;
  }

  /** Also discards the items that depend on it. */
  async discardItem(id: string): Promise<void> {
    const items = this.getItems().filter((item) => item.id === id || item.dependsOn === id);
    await this.store.removeItems(items);
    items.forEach((item) => this.getHandler(item).onDiscarded?.(item));
  }

  private async enqueue(
    type: QueueItemType,
    newItem: NewQueueItem<unknown>,
    finalBody?: Promise<unknown>,
  ): Promise<void> {
    const { clock, crashReports, isOnline } = this.dependencies;
    if (finalBody) {
      const hold = this.applyFinalBody(newItem.id, finalBody).catch(crashReports.reportError);
      this.holds.set(newItem.id, hold);
    }
    const offline = newItem.offline || this.isStalled || !isOnline();
    await this.store.addItem({ ...newItem, createdAt: clock.getIsoTime(), offline, type });
    if (!(this.isStalled && this.getHandler({ type }).waitsForBackoff)) {
      this.flush();
    }
  }

  private async applyFinalBody(id: string, finalBody: Promise<unknown>): Promise<void> {
    try {
      await this.store.updateItem(id, { body: await finalBody });
    } finally {
      this.holds.delete(id);
      this.flush();
    }
  }

  private async drainItems(): Promise<void> {
    let needsRetry = false;
    let batch = this.findNextBatch();
    while (batch && this.isRunning && !needsRetry) {
      needsRetry = !(await this.attemptBatch(batch));
      batch = this.findNextBatch();
    }
    // No await may separate these steps: a flush in between would cancel the only retry.
    this.currentDrain = null;
    if (needsRetry) {
      this.scheduleRetry();
    } else if (this.isStalled) {
      this.failureCount = 0;
      this.changes.emit();
    }
  }

  private async sendUrgentItem(item: QueueItem): Promise<void> {
    if (!this.isRunning || this.inFlightIds.has(item.id) || this.isBlocked(item)) {
      return;
    }
    this.inFlightIds.add(item.id);
    const isSettled = await this.attemptBatch([item]);
    this.inFlightIds.delete(item.id);
    if (isSettled) {
      // Sends the items that depended on it.
      this.flush();
    } else {
      this.scheduleRetry();
    }
  }

  private isBlocked({ dependsOn }: QueueItem): boolean {
    return dependsOn !== undefined && this.store.getItem(dependsOn) !== undefined;
  }

  private findNextBatch(): QueueBatch<unknown> | undefined {
    let batch: QueueBatch<unknown> | undefined;
    for (const item of this.store.iterateItems()) {
      if (item.failureCode || this.isBlocked(item)) {
        continue;
      }
      if (this.holds.has(item.id) || (batch && item.type !== batch[0].type)) {
        break;
      }
      batch?.push(item);
      batch ??= [item];
      if (batch.length >= (this.getHandler(item).maxBatchSize ?? 1)) {
        break;
      }
    }
    return batch;
  }

  /** Resolves to false when the batch must be repeated. */
  private async attemptBatch(batch: QueueBatch<unknown>): Promise<boolean> {
    try {
      await this.sendBatch(batch);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        this.dependencies.crashReports.reportError(error);
      }
      return false;
    }
  }

  /** Removes what was delivered and marks what was refused. Rejects when it must be repeated. */
  private async sendBatch(batch: QueueBatch<unknown>): Promise<void> {
    const handler = this.getHandler(batch[0]);
    const failureCodes = new Map<string, string>();
    try {
      await handler.send(batch, (id, failureCode) => failureCodes.set(id, failureCode));
    } catch (error) {
      if (!isRefusal(error) || this.options.isUrgent) {
        throw error;
      }
      const { errorCode } = error;
      batch.forEach(({ id }) => failureCodes.set(id, errorCode));
    }
    this.failureCount = 0;
    await this.store.removeItems(batch.filter(({ id }) => !failureCodes.has(id)));
    for (const item of batch) {
      const failureCode = failureCodes.get(item.id);
      if (failureCode) {
        await this.store.updateItem(item.id, { failureCode });
        handler.onFailed?.({ ...item, failureCode });
      } else {
        handler.onDelivered?.(item);
        this.deliveries.emit(item.type);
      }
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.failureCount += 1;
    if (this.isRunning) {
      const maxDelayMs = this.options.maxRetryDelayMs ?? DEFAULT_MAX_RETRY_DELAY_MS;
      this.retryTimer = setTimeout(
        () => this.flush(),
        computeBackoffMs(this.failureCount, maxDelayMs),
      );
    }
    this.store.markAllOffline();
  }

  private getHandler({ type }: { type: QueueItemType }): QueueItemHandler<unknown> {
    const handler = this.handlers.get(type);
    if (!handler) {
      throw new Error(`Queue "${this.options.name}" has no handler for type "${type}"`);
    }
    return handler;
  }
}
