import type { MediaPlaybackAdapter } from '@/adapters/mediaPlayback';

export class FakeMediaPlayback implements MediaPlaybackAdapter {
  readonly name = 'mediaPlayback';
}
