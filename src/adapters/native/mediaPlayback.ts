import type { MediaPlaybackAdapter } from '@/adapters/mediaPlayback';

export function createNativeMediaPlayback(): MediaPlaybackAdapter {
  return {};
}
