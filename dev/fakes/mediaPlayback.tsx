import type { ReactElement } from 'react';
import type {
  MediaOutputProps,
  MediaPlaybackAdapter,
  VideoOutputProps,
} from '@/adapters/mediaPlayback';

import { useEffect, useRef } from 'react';

const FILL_STYLE = { height: '100%', position: 'absolute', width: '100%' } as const;

/** Plays through the browser's media elements. In Jest they are inert, and a test drives `outputs`. */
export class FakeMediaPlayback implements MediaPlaybackAdapter {
  /** The current props of each mounted output. */
  readonly outputs = new Set<MediaOutputProps>();

  readonly AudioOutput = (props: MediaOutputProps): ReactElement => (
    <MediaElement {...props} outputs={this.outputs} tagName="audio" />
  );

  readonly VideoOutput = (props: VideoOutputProps): ReactElement => (
    <MediaElement {...props} outputs={this.outputs} tagName="video" />
  );
}

interface Props extends MediaOutputProps, Partial<Pick<VideoOutputProps, 'onLoad'>> {
  outputs: Set<MediaOutputProps>;
  tagName: 'audio' | 'video';
}

function MediaElement(props: Props): ReactElement {
  const { isPlaying, outputs, seekRequest, tagName: Tag } = props;
  const elementRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    outputs.add(props);
    return () => void outputs.delete(props);
  });

  useEffect(() => {
    if (elementRef.current) {
      elementRef.current.currentTime = seekRequest.positionS;
    }
  }, [seekRequest]);

  useEffect(() => {
    if (isPlaying) {
      // A pause rejects this promise, and a failure to load also fires the error event.
      elementRef.current?.play().catch(() => undefined);
    } else {
      elementRef.current?.pause();
    }
  }, [isPlaying]);

  return (
    <Tag
      onEnded={props.onEnd}
      onError={props.onError}
      onLoadedMetadata={() => {
        const { videoHeight = 0, videoWidth = 0 } = elementRef.current ?? {};
        props.onLoad?.(videoHeight > videoWidth);
      }}
      onTimeUpdate={({ currentTarget }) => props.onProgress(currentTarget.currentTime)}
      ref={elementRef}
      src={props.uri}
      style={FILL_STYLE}
    />
  );
}
