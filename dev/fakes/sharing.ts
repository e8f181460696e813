import type { SharingAdapter } from '@/adapters/sharing';

export class FakeSharing implements SharingAdapter {
  /** The preview sets this to download the file. */
  onPdfShared?: (content: Uint8Array, fileName: string) => void;
  /** The text or file name of each share. */
  readonly sharedItems: string[] = [];

  async sharePdf(content: Uint8Array, fileName: string): Promise<void> {
    this.sharedItems.push(fileName);
    this.onPdfShared?.(content, fileName);
  }

  async shareText(text: string): Promise<void> {
    this.sharedItems.push(text);
  }

  async shareViewAsImage(_view: unknown, fileName: string): Promise<void> {
    this.sharedItems.push(`${fileName}.png`);
  }
}
