export type TalkAudioAdapter = object;
