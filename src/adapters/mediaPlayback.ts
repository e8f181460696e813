import type { ComponentType } from 'react';

export interface MediaOutputProps {
  isPlaying: boolean;
  onEnd: () => void;
  onError: () => void;
  onProgress: (positionS: number) => void;
  /** Each new object is applied once, as soon as the file has loaded. */
  seekRequest: { positionS: number };
  /** An http(s) or file URI. It does not change while the output is mounted. */
  uri: string;
}

export interface VideoOutputProps extends MediaOutputProps {
  onLoad: (isPortrait: boolean) => void;
}

/** An output loads its file when it mounts and releases it when it unmounts. It has no controls. */
export interface MediaPlaybackAdapter {
  /** Draws nothing. */
  AudioOutput: ComponentType<MediaOutputProps>;
  /** Fills its parent. */
  VideoOutput: ComponentType<VideoOutputProps>;
}
