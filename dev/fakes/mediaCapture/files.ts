import type { MediaFiles } from '@/adapters/mediaCapture';
import type { TextStore } from '../storage';
import type { MediaSource } from './source';

const KEY_PREFIX = 'file/';

/** Maps each path to the URI of its content, in a store that survives a restart. */
export class FakeMediaFiles implements MediaFiles {
  /** Makes every import fail, as on a phone with no free space. */
  isFull = false;

  constructor(
    private readonly store: TextStore,
    private readonly getSource: () => MediaSource,
  ) {}

  get paths(): string[] {
    return [...this.store.keys()]
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  async appendToForm(form: FormData, fieldName: string, path: string): Promise<void> {
    form.append(fieldName, (await this.getSource().readFile(this.getUri(path))).part);
  }

  async hasFile(path: string): Promise<boolean> {
    return this.paths.includes(path);
  }

  async deletePath(path: string): Promise<void> {
    for (const deletedPath of [path, ...(await this.listPaths(path))]) {
      this.store.delete(KEY_PREFIX + deletedPath);
    }
  }

  getUri(path: string): string {
    return this.store.get(KEY_PREFIX + path) ?? `missing://${path}`;
  }

  async importFile(uri: string, path: string): Promise<number> {
    if (this.isFull) {
      throw new Error(`No space left to write ${path}`);
    }
    this.store.set(KEY_PREFIX + path, uri);
    return (await this.getSource().readFile(uri)).sizeBytes;
  }

  async listPaths(directory: string): Promise<string[]> {
    return this.paths.filter((path) => path.startsWith(`${directory}/`));
  }
}
