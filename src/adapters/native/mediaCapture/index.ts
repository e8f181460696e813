import type { MediaCaptureAdapter } from '@/adapters/mediaCapture';

import { startAudioRecording } from './audioRecorder';
import { nativeMediaFiles } from './files';
import { pickFromLibrary, takePhoto } from './imagePicker';
import { NativeVideoCamera } from './VideoCamera';
import { captureView } from './viewCapture';

export function createNativeMediaCapture(): MediaCaptureAdapter {
  return {
    captureView,
    files: nativeMediaFiles,
    pickFromLibrary,
    startAudioRecording,
    takePhoto,
    VideoCamera: NativeVideoCamera,
  };
}
