import type { TalkAudioAdapter } from '@/adapters/talkAudio';

export class FakeTalkAudio implements TalkAudioAdapter {
  readonly name = 'talkAudio';
}
