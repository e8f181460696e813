import type { AccountStorage } from '@/services/account/AccountStorage';
import type { QueueItem } from './types';

/** A queue's items in sending order: in memory, and in storage under one key each. */
export class QueueStore {
  private readonly failedIds = new Set<string>();
  private readonly items = new Map<string, QueueItem>();
  private nextSequence = 0;
  private snapshot: null | QueueItem[] = null;

  constructor(
    private readonly storage: AccountStorage,
    private readonly keyPrefix: string,
    private readonly onChange: () => void,
  ) {}

  get failedCount(): number {
    return this.failedIds.size;
  }

  get itemCount(): number {
    return this.items.size;
  }

  async restore(): Promise<void> {
    const items = await this.storage.readValues<QueueItem>(this.keyPrefix);
    for (const item of items.sort((a, b) => a.sequence - b.sequence)) {
      this.setItem({ ...item, offline: true });
      this.nextSequence = item.sequence + 1;
    }
    this.publishChange();
  }

  getItem(id: string): QueueItem | undefined {
    return this.items.get(id);
  }

  getItems(): QueueItem[] {
    return (this.snapshot ??= [...this.items.values()]);
  }

  /** Unlike `getItems`, it copies nothing. */
  iterateItems(): Iterable<QueueItem> {
    return this.items.values();
  }

  addItem(item: Omit<QueueItem, 'sequence'>): Promise<void> {
    return this.saveItem({ ...item, sequence: this.nextSequence++ });
  }

  async updateItem(id: string, changes: Partial<QueueItem>): Promise<void> {
    const item = this.items.get(id);
    if (item) {
      await this.saveItem({ ...item, ...changes });
    }
  }

  async removeItems(items: QueueItem[]): Promise<void> {
    for (const { id } of items) {
      this.items.delete(id);
      this.failedIds.delete(id);
    }
    this.publishChange();
    await this.storage.removeValues(items.map(({ id }) => this.keyPrefix + id));
  }

  /** In memory only: `restore` marks every item too. */
  markAllOffline(): void {
    for (const item of this.items.values()) {
      if (!item.offline) {
        this.items.set(item.id, { ...item, offline: true });
      }
    }
    this.publishChange();
  }

  /** When the write fails, the item is still sent from memory. */
  private async saveItem(item: QueueItem): Promise<void> {
    this.setItem(item);
    const write = this.storage.writeValue(this.keyPrefix + item.id, item);
    this.publishChange();
    await write;
  }

  private setItem(item: QueueItem): void {
    this.items.set(item.id, item);
    if (item.failureCode) {
      this.failedIds.add(item.id);
    } else {
      this.failedIds.delete(item.id);
    }
  }

  private publishChange(): void {
    this.snapshot = null;
    this.onChange();
  }
}
