import type { KeyValueStorage, SecretStorage } from '@/adapters/storage';

/** The part of Map that the fakes need. The preview backs it with sessionStorage. */
export interface TextStore {
  delete(key: string): void;
  get(key: string): string | undefined;
  keys(): Iterable<string>;
  set(key: string, value: string): void;
}

const SECRET_KEY = 'keychain';

export class FakeStorage implements KeyValueStorage, SecretStorage {
  /** Makes every write fail, as on a phone with no free space. */
  isFull = false;
  /** Makes reading the secret fail, as on an iPhone before its first unlock. */
  isKeychainLocked = false;

  constructor(readonly store: TextStore) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.store.keys()];
  }

  async getItem(key: string): Promise<null | string> {
    return this.store.get(key) ?? null;
  }

  async getMany(keys: string[]): Promise<Record<string, null | string>> {
    return Object.fromEntries(keys.map((key) => [key, this.store.get(key) ?? null]));
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach((key) => this.store.delete(key));
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`No space left to write ${key}`);
    }
    this.store.set(key, value);
  }

  deleteSecret(): Promise<void> {
    return this.removeMany([SECRET_KEY]);
  }

  async readSecret(): Promise<null | string> {
    if (this.isKeychainLocked) {
      throw new Error('The keychain is locked');
    }
    return this.store.get(SECRET_KEY) ?? null;
  }

  writeSecret(secret: string): Promise<void> {
    return this.setItem(SECRET_KEY, secret);
  }
}
