import type { SharingAdapter } from '@/adapters/sharing';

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
      filename: fileName,
      type: 'image/png',
      url,
      useInternalStorage: true,
    });
  },
};
