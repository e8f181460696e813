/** Survives restarts. A value can hold up to 2 MB. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<null | string>;
  getMany(keys: string[]): Promise<Record<string, null | string>>;
  removeMany(keys: string[]): Promise<void>;
  setItem(key: string, value: string): Promise<void>;
}

/** One secret in the keychain, readable while the phone is locked. */
export interface SecretStorage {
  deleteSecret(): Promise<void>;
  readSecret(): Promise<null | string>;
  writeSecret(secret: string): Promise<void>;
}
