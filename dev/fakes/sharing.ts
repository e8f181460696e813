import type { SharingAdapter } from '@/adapters/sharing';

export class FakeSharing implements SharingAdapter {
  /** The text or file name of each share. */
  readonly sharedItems: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedItems.push(text);
  }

  async shareViewAsImage(_view: unknown, fileName: string): Promise<void> {
    this.sharedItems.push(`${fileName}.png`);
  }
}
