import type { MediaCaptureAdapter } from '@/adapters/mediaCapture';

export function createNativeMediaCapture(): MediaCaptureAdapter {
  return {};
}
