import type { SharingAdapter } from '@/adapters/sharing';

import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

export const nativeSharing: SharingAdapter = {
  async shareText(text) {
    await Share.open({ failOnCancel: false, message: text });
  },
  async shareViewAsImage(view, fileName) {
    const url = await captureRef(view, { format: 'png', result: 'data-uri' });
    await Share.open({
      failOnCancel: false,
      // Android appends the extension, and iOS does not.
      filename: Platform.OS === 'ios' ? `${fileName}.png` : fileName,
      type: 'image/png',
      url,
      // The library's file provider cannot serve the external cache, which is the default.
      useInternalStorage: true,
    });
  },
};
