import type { MediaCaptureAdapter } from '@/adapters/mediaCapture';

export class FakeMediaCapture implements MediaCaptureAdapter {
  readonly name = 'mediaCapture';
}
