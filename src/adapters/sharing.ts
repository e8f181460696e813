import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Each method opens the system share sheet, and resolves when the user shares or cancels. */
export interface SharingAdapter {
  shareText(text: string): Promise<void>;
  /** Shares a PNG of a mounted, opaque view that has `collapsable={false}`. */
  shareViewAsImage(view: RefObject<null | View>, fileName: string): Promise<void>;
}
