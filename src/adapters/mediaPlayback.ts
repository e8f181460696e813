export type MediaPlaybackAdapter = object;
