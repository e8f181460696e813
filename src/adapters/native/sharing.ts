import type { SharingAdapter } from '@/adapters/sharing';

import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

const PDF_DIRECTORY = `${CachesDirectoryPath}/shared-pdfs`;
/** Android resolves a share once the receiving app is chosen, before that app reads the file. */
const ANDROID_REMOVAL_DELAY_MS = 5 * 60_000;

async function removeDirectory(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

// A label sheet holds QR secrets, and a process that was killed during a share leaves its file.
const launchCleanup = removeDirectory(PDF_DIRECTORY);

export const nativeSharing: SharingAdapter = {
  async sharePdf(content, fileName) {
    await launchCleanup;
    const directory = `${PDF_DIRECTORY}/${Date.now()}`;
    const path = `${directory}/${fileName}`;
    let isShared = false;
    try {
      await mkdir(directory);
      await writeFile(path, fromByteArray(content), 'base64');
      const options = { failOnCancel: false, type: 'application/pdf', url: `file://${path}` };
      isShared = (await Share.open(options)).success;
    } finally {
      if (isShared && Platform.OS === 'android') {
        setTimeout(() => removeDirectory(directory), ANDROID_REMOVAL_DELAY_MS);
      } else {
        await removeDirectory(directory);
      }
    }
  },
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
