import type { TalkAudioAdapter } from '@/adapters/talkAudio';

export function createNativeTalkAudio(): TalkAudioAdapter {
  return {};
}
