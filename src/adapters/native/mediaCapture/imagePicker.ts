import type { ImagePickerResponse } from 'react-native-image-picker';
import type { CapturedFile } from '@/adapters/mediaCapture';

import { CachesDirectoryPath, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';
/** Below 1 the picker re-encodes a photo, which converts HEIC and drops the EXIF position. */
const PHOTO_QUALITY = 0.8;

/** The picker's type can differ from what it has written. */
function getMimeType(type: string, width = 0): string {
  // Android writes each image but a PNG as a JPEG, under its old type.
  // One that it cannot decode has no width, and is left as it was.
  const isAndroidJpeg =
    Platform.OS === 'android' && type.startsWith('image/') && type !== 'image/png' && width > 0;
  return isAndroidJpeg || type === 'image/jpg' ? 'image/jpeg' : type;
}

/** Android truncates to whole seconds, so the middle of that second is the best estimate. */
function estimateDurationS(reportedDurationS: number): number {
  return Platform.OS === 'android' ? reportedDurationS + 0.5 : reportedDurationS;
}

function toCapturedFile(response: ImagePickerResponse): CapturedFile | null {
  const { assets, didCancel, errorCode, errorMessage } = response;
  if (didCancel) {
    return null;
  }
  const asset = assets?.[0];
  // After a failed download or copy, both platforms return the URI of a missing or empty file.
  if (!asset?.uri || !asset.type || !asset.fileSize) {
    throw new Error(
      `The image picker returned no file: errorCode=${errorCode}, errorMessage=${errorMessage}`,
    );
  }
  return {
    durationS: asset.duration === undefined ? null : estimateDurationS(asset.duration),
    mime: getMimeType(asset.type, asset.width),
    uri: asset.uri,
  };
}

/** Android's picker copies a video into the cache three times, and a photo twice. */
async function deleteUnusedCopies(usedUri = ''): Promise<void> {
  for (const name of await readdir(CachesDirectoryPath)) {
    if (name.startsWith(ANDROID_COPY_PREFIX) && !usedUri.endsWith(name)) {
      await unlink(`${CachesDirectoryPath}/${name}`);
    }
  }
}

/** Needs the camera permission. */
export async function takePhoto(): Promise<CapturedFile | null> {
  return toCapturedFile(
    await launchCamera({
      mediaType: 'photo',
      // The default is a sheet, and iOS supports its camera only full screen.
      presentationStyle: 'fullScreen',
      quality: PHOTO_QUALITY,
    }),
  );
}

export async function pickFromLibrary(): Promise<CapturedFile | null> {
  const response = await launchImageLibrary({
    assetRepresentationMode: 'compatible',
    mediaType: 'mixed',
    quality: PHOTO_QUALITY,
  });
  if (Platform.OS === 'android') {
    // A copy that cannot be deleted now is deleted after the next pick.
    await deleteUnusedCopies(response.assets?.[0]?.uri).catch(() => undefined);
  }
  return toCapturedFile(response);
}
