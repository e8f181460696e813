import type { ImagePickerResponse } from 'react-native-image-picker';
import type { CapturedFile } from '@/adapters/mediaCapture';

import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// On iOS the picker labels a HEIC image "jpg" and re-encodes it as JPEG only when `quality` is
// below 1. On Android it converts HEIC only when no `maxWidth` or `maxHeight` is set.
const JPEG_OPTIONS = { quality: 0.8 } as const;

function toCapturedFile(response: ImagePickerResponse): CapturedFile | null {
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset?.uri || !asset.type) {
    throw new Error(`The image picker returned no file: errorCode=${response.errorCode}`);
  }
  return {
    durationS: asset.duration ?? null,
    mime: asset.type === 'image/jpg' ? 'image/jpeg' : asset.type,
    uri: asset.uri,
  };
}

export async function takePhoto(): Promise<CapturedFile | null> {
  return toCapturedFile(await launchCamera({ ...JPEG_OPTIONS, mediaType: 'photo' }));
}

export async function pickFromLibrary(): Promise<CapturedFile | null> {
  return toCapturedFile(
    await launchImageLibrary({
      ...JPEG_OPTIONS,
      assetRepresentationMode: 'compatible',
      mediaType: 'mixed',
    }),
  );
}
