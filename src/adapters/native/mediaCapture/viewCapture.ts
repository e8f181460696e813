import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { CapturedFile } from '@/adapters/mediaCapture';

import { captureRef } from 'react-native-view-shot';

export async function captureView(view: RefObject<null | View>): Promise<CapturedFile> {
  const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
  return { durationS: null, mime: 'image/png', uri };
}
