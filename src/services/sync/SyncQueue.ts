import type { CrashReportsAdapter } from '@/adapters/crashReports';
import type { AccountStorage } from '@/services/account/AccountStorage';
import type { ServerClock } from '@/services/account/ServerClock';
import type { NewQueueItem, QueueBatch, QueueItem, QueueItemHandler, QueueWriter } from './types';

import { ApiError, checkRefused } from '@/data/ApiError';
import { computeBackoffMs } from '@/utils/backoff';
import { Emitter } from '@/utils/Emitter';
import { waitAtMost } from '@/utils/timeouts';

const DEFAULT_MAX_RETRY_DELAY_MS = 60_000;

interface QueueOptions {
  maxRetryDelayMs?: number;
  name: string;
  /** Retry a refused item too, behind the others, so that it is neither lost nor in their way. */
  neverFails?: boolean;
}

interface QueueDependencies {
  checkOnline: () => boolean;
  clock: ServerClock;
  crashReports: CrashReportsAdapter;
  storage: AccountStorage;
}

/**
 * Stores each write, then sends in order, one request at a time. A timeout, 5xx or 401 keeps the
 * item and backs off, with no attempt limit. Another 4xx marks it failed and the rest continue.
 */
export class SyncQueue {
  readonly changes = new Emitter();

  private currentDrain: null | Promise<void> = null;
  private readonly failedIds = new Set<string>();
  private failureCount = 0;
  private readonly handlers = new Map<string, QueueItemHandler<unknown>>();
  private readonly heldIds = new Set<string>();
  private isRunning = false;
  /** In sending order. */
  private readonly items = new Map<string, QueueItem>();
  private nextSequence = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private snapshot: null | QueueItem[] = null;

  constructor(
    private readonly options: QueueOptions,
    private readonly dependencies: QueueDependencies,
  ) {}

  get failedCount(): number {
    return this.failedIds.size;
  }

  /** The last attempt did not reach the server. */
  get isStalled(): boolean {
    return this.failureCount > 0;
  }

  /** Waiting and failed items. */
  get itemCount(): number {
    return this.items.size;
  }

  /** Call it before `start`, so that restored items find their handler. */
  register<Body>(type: string, handler: QueueItemHandler<Body>): QueueWriter<Body> {
    this.handlers.set(type, handler);
    return {
      enqueue: (item, finalBody) => this.enqueue(type, item, finalBody),
      getItems: () => this.getItems().filter((item) => item.type === type) as QueueItem<Body>[],
    };
  }

  async restore(): Promise<void> {
    const items = await this.dependencies.storage.readValues<QueueItem>(this.buildKey(''));
    for (const item of items.sort((a, b) => a.sequence - b.sequence)) {
      this.setItem({ ...item, offline: true });
      this.nextSequence = item.sequence + 1;
    }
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
    return this.items.get(id);
  }

  /** Returns the same array until the queue changes. */
  readonly getItems = (): QueueItem[] => (this.snapshot ??= [...this.items.values()]);

  /** Sends now, skipping any backoff. */
  flush(): void {
    clearTimeout(this.retryTimer);
    // Deferred, so that currentDrain is set before drainItems clears it.
    this.currentDrain ??= Promise.resolve().then(() => this.drainItems());
  }

  /** Resolves when nothing more can be sent for now, or after `timeoutMs`. */
  async waitUntilIdle(timeoutMs: number): Promise<void> {
    await waitAtMost(this.currentDrain ?? Promise.resolve(), timeoutMs);
  }

  async retryItem(id: string): Promise<void> {
    await this.updateItem(id, { failureCode: undefined });
    this.flush();
  }

  /** Also discards the items that depend on it. */
  async discardItem(id: string): Promise<void> {
    const items = this.getItems().filter((item) => item.id === id || item.dependsOn === id);
    await this.removeItems(items);
    items.forEach((item) => this.getHandler(item).onDiscarded?.(item));
  }

  private async enqueue(
    type: string,
    newItem: NewQueueItem<unknown>,
    finalBody?: Promise<unknown>,
  ): Promise<void> {
    const { checkOnline, clock } = this.dependencies;
    if (finalBody) {
      void this.holdItem(newItem.id, finalBody);
    }
    await this.saveItem({
      ...newItem,
      createdAt: clock.getIsoTime(),
      offline: this.isStalled || !checkOnline(),
      sequence: this.nextSequence++,
      type,
    });
    this.flush();
  }

  private async holdItem(id: string, finalBody: Promise<unknown>): Promise<void> {
    this.heldIds.add(id);
    await this.updateItem(id, { body: await finalBody });
    this.heldIds.delete(id);
    this.flush();
  }

  private async drainItems(): Promise<void> {
    let batch = this.findNextBatch();
    while (batch && this.isRunning && (await this.sendBatch(batch))) {
      batch = this.findNextBatch();
    }
    this.currentDrain = null;
  }

  private findNextBatch(): QueueBatch<unknown> | undefined {
    let batch: QueueBatch<unknown> | undefined;
    for (const item of this.items.values()) {
      if (item.failureCode || (item.dependsOn && this.items.has(item.dependsOn))) {
        continue;
      }
      if (this.heldIds.has(item.id)) {
        break;
      }
      if (!batch) {
        batch = [item];
      } else if (
        item.type === batch[0].type &&
        batch.length < (this.getHandler(item).maxBatchSize ?? 1)
      ) {
        batch.push(item);
      } else {
        break;
      }
    }
    return batch;
  }

  /** Returns whether the queue can go on to the next batch. */
  private async sendBatch(batch: QueueBatch<unknown>): Promise<boolean> {
    try {
      await this.getHandler(batch[0]).send(batch);
      this.failureCount = 0;
      await this.removeItems(batch);
    } catch (error) {
      if (!checkRefused(error) || this.options.neverFails) {
        this.scheduleRetry(batch, error);
        return false;
      }
      this.failureCount = 0;
      await this.failItems(batch, error.errorCode);
    }
    return true;
  }

  private scheduleRetry(batch: QueueItem[], error: unknown): void {
    if (!(error instanceof ApiError)) {
      this.dependencies.crashReports.reportError(error);
    }
    this.failureCount += 1;
    for (const { id } of batch) {
      const item = this.items.get(id);
      if (item && this.options.neverFails) {
        this.items.delete(id);
      }
      if (item) {
        this.setItem({ ...item, offline: true });
      }
    }
    if (this.isRunning) {
      const maxDelayMs = this.options.maxRetryDelayMs ?? DEFAULT_MAX_RETRY_DELAY_MS;
      this.retryTimer = setTimeout(
        () => this.flush(),
        computeBackoffMs(this.failureCount, maxDelayMs),
      );
    }
  }

  private async failItems(batch: QueueItem[], failureCode: string): Promise<void> {
    for (const item of batch) {
      await this.updateItem(item.id, { failureCode });
      this.getHandler(item).onFailed?.({ ...item, failureCode });
    }
  }

  private async updateItem(id: string, changes: Partial<QueueItem>): Promise<void> {
    const item = this.items.get(id);
    if (item) {
      await this.saveItem({ ...item, ...changes });
    }
  }

  /** When the write fails, the item is still sent from memory. */
  private async saveItem(item: QueueItem): Promise<void> {
    this.setItem(item);
    await this.dependencies.storage.writeValue(this.buildKey(item.id), item);
  }

  private setItem(item: QueueItem): void {
    this.items.set(item.id, item);
    if (item.failureCode) {
      this.failedIds.add(item.id);
    } else {
      this.failedIds.delete(item.id);
    }
    this.publishChange();
  }

  private async removeItems(items: QueueItem[]): Promise<void> {
    for (const { id } of items) {
      this.items.delete(id);
      this.failedIds.delete(id);
    }
    this.publishChange();
    await this.dependencies.storage.removeValues(items.map(({ id }) => this.buildKey(id)));
  }

  private publishChange(): void {
    this.snapshot = null;
    this.changes.emit();
  }

  private getHandler({ type }: QueueItem): QueueItemHandler<unknown> {
    const handler = this.handlers.get(type);
    if (!handler) {
      throw new Error(`Queue "${this.options.name}" has no handler for type "${type}"`);
    }
    return handler;
  }

  private buildKey(id: string): string {
    return `queue/${this.options.name}/${id}`;
  }
}
