import type { KeyValueStorage } from '@/adapters/storage';

/** Raise it, with a migration, when the shape of a stored value changes. */
const FORMAT_VERSION = 1;
/** Each key is an SQL parameter, and SQLite before Android 12 allows 999 in a statement. */
const MAX_KEYS_PER_CALL = 500;

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

/** The users who have a value in `storage`, whose keys are <version>/<userId>/<name>. */
export async function listStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return [...new Set(keys.flatMap((key) => key.split('/')[1] ?? []))];
}

/** One account's JSON values. Phones are shared, so every key starts with the user's id. */
export class AccountStorage {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly prefix: string;
  /** By full key. A text whose write failed stays here, and each later change tries it again. */
  private readonly unsavedTexts = new Map<string, string>();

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
    const chunks = splitKeys(await this.listKeys(keyPrefix));
    const textsByChunk = await Promise.all(chunks.map((keys) => this.storage.getMany(keys)));
    const texts = textsByChunk.flatMap((textsByKey) => Object.values(textsByKey));
    return texts.flatMap((text) => (text === null ? [] : [JSON.parse(text)]));
  }

  /** Resolves to false while any value is unsaved, as on a full phone. Never rejects. */
  writeValue(key: string, value: unknown): Promise<boolean> {
    return this.runChange(() => this.unsavedTexts.set(this.prefix + key, JSON.stringify(value)));
  }

  removeValues(keys: string[]): Promise<boolean> {
    return this.runChange(() => this.removeKeys(keys.map((key) => this.prefix + key)));
  }

  removeValuesByPrefix(keyPrefix: string): Promise<boolean> {
    return this.runChange(async () => this.removeKeys(await this.listKeys(keyPrefix)));
  }

  private async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = [...(await this.storage.getAllKeys()), ...this.unsavedTexts.keys()];
    return keys.filter((key) => key.startsWith(this.prefix + keyPrefix));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    keys.forEach((key) => this.unsavedTexts.delete(key));
    for (const chunk of splitKeys(keys)) {
      await this.storage.removeMany(chunk);
    }
  }

  /** Tries every text, since a small one may fit where a large one did not. */
  private async saveTexts(): Promise<void> {
    const errors: unknown[] = [];
    for (const [key, text] of this.unsavedTexts) {
      try {
        await this.storage.setItem(key, text);
        this.unsavedTexts.delete(key);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /** Changes run in call order, so the removal of a key cannot overtake a write of that key. */
  private runChange(applyChange: () => unknown): Promise<boolean> {
    const result = this.lastWrite
      .then(applyChange)
      .then(() => this.saveTexts())
      .then(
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
