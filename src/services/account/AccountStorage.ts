import type { KeyValueStorage } from '@/adapters/storage';

/** Raise it, with a migration, when the shape of a stored value changes. */
const FORMAT_VERSION = 1;

/** One account's JSON values. Phones are shared, so every key starts with the user's id. */
export class AccountStorage {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    /** Called after each write, with its error or with undefined. */
    private readonly onWriteSettled: (error?: unknown) => void,
  ) {
    this.prefix = `v${FORMAT_VERSION}/${userId}/`;
  }

  async readValue<Value>(key: string): Promise<undefined | Value> {
    await this.lastWrite;
    const text = await this.storage.getItem(this.prefix + key);
    return text === null ? undefined : JSON.parse(text);
  }

  async readValues<Value>(keyPrefix: string): Promise<Value[]> {
    await this.lastWrite;
    const texts = Object.values(await this.storage.getMany(await this.listKeys(keyPrefix)));
    return texts.flatMap((text) => (text === null ? [] : [JSON.parse(text)]));
  }

  /** Resolves to false when the write failed, as it does on a full phone. Never rejects. */
  writeValue(key: string, value: unknown): Promise<boolean> {
    return this.runWrite(() => this.storage.setItem(this.prefix + key, JSON.stringify(value)));
  }

  removeValues(keys: string[]): Promise<boolean> {
    return this.runWrite(() => this.storage.removeMany(keys.map((key) => this.prefix + key)));
  }

  removeValuesByPrefix(keyPrefix: string): Promise<boolean> {
    return this.runWrite(async () => this.storage.removeMany(await this.listKeys(keyPrefix)));
  }

  private async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix + keyPrefix));
  }

  /** Writes run in call order, so a removal cannot overtake the write that it undoes. */
  private runWrite(write: () => Promise<void>): Promise<boolean> {
    const result = this.lastWrite.then(write).then(
      () => {
        this.onWriteSettled();
        return true;
      },
      (error) => {
        this.onWriteSettled(error);
        return false;
      },
    );
    this.lastWrite = result;
    return result;
  }
}
