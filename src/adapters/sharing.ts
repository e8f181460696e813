import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Each method opens the system share sheet, and resolves when the user shares or cancels. */
export interface SharingAdapter {
  /** `fileName` is ASCII and ends in `.pdf`. The app keeps no copy of `content`. */
  sharePdf(content: Uint8Array, fileName: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Shares a PNG of a mounted, opaque view that has `collapsable={false}`. */
  shareViewAsImage(view: RefObject<null | View>, fileName: string): Promise<void>;
}
