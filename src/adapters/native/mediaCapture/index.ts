import type { MediaCaptureAdapter } from '@/adapters/mediaCapture';

import { captureRef } from 'react-native-view-shot';

import { startAudioRecording } from './audioRecorder';
import { nativeMediaFiles } from './files';
import { pickFromLibrary, takePhoto } from './imagePicker';
import { NativeVideoCamera } from './VideoCamera';

export function createNativeMediaCapture(): MediaCaptureAdapter {
  return {
    async captureView(view) {
      const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
      return { durationS: null, mime: 'image/png', uri };
    },
    files: nativeMediaFiles,
    pickFromLibrary,
    startAudioRecording,
    takePhoto,
    VideoCamera: NativeVideoCamera,
  };
}
