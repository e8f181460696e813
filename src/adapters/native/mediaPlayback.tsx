import type { ReactElement } from 'react';
import type { VideoRef } from 'react-native-video';
import type {
  MediaOutputProps,
  MediaPlaybackAdapter,
  VideoOutputProps,
} from '@/adapters/mediaPlayback';

import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import Sound from 'react-native-sound';
import Video from 'react-native-video';

const PROGRESS_INTERVAL_MS = 250;

function AudioOutput({ isPlaying, seekRequest, uri, ...handlers }: MediaOutputProps): null {
  // Null until the file has loaded: before that, nitro-sound rejects a pause or a seek.
  const [loadedSound, setLoadedSound] = useState<null | ReturnType<typeof createSound>>(null);
  const handleEnd = useEffectEvent(handlers.onEnd);
  const handleError = useEffectEvent(handlers.onError);
  const handleProgress = useEffectEvent(handlers.onProgress);

  useEffect(() => {
    const sound = createSound();
    let isMounted = true;
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
    sound.addPlayBackListener(({ currentPosition }) => handleProgress(currentPosition / 1000));
    sound.addPlaybackEndListener(() => handleEnd());
    const loading = sound.startPlayer(uri).then(
      () => isMounted && setLoadedSound(sound),
      () => isMounted && handleError(),
    );
    return () => {
      isMounted = false;
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      // A stop does not cancel the download, after which the file would start to play.
      void loading.then(() => sound.stopPlayer());
    };
  }, [uri]);

  useEffect(() => {
    loadedSound?.seekToPlayer(seekRequest.positionS * 1000).catch(() => handleError());
  }, [loadedSound, seekRequest]);

  // The file plays from the moment it loads, so only a pause and its end need a call.
  const isPausedRef = useRef(false);
  useEffect(() => {
    if (loadedSound && isPausedRef.current === isPlaying) {
      isPausedRef.current = !isPlaying;
      const change = isPlaying ? loadedSound.resumePlayer() : loadedSound.pausePlayer();
      change.catch(() => handleError());
    }
  }, [isPlaying, loadedSound]);

  return null;
}

function VideoOutput({
  isPlaying,
  onEnd,
  onError,
  onLoad,
  onProgress,
  seekRequest,
  uri,
}: VideoOutputProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useMemo(() => ({ uri }), [uri]);

  useEffect(() => {
    if (isLoaded) {
      videoRef.current?.seek(seekRequest.positionS);
    }
  }, [isLoaded, seekRequest]);

  useEffect(() => {
    if (isPlaying && Platform.OS === 'ios') {
      Sound.setCategory('Playback', false);
    }
  }, [isPlaying]);

  return (
    <Video
      // Otherwise a paused video changes the iOS audio session's category under the SOS alarm.
      disableAudioSessionManagement
      onEnd={onEnd}
      onError={onError}
      onLoad={({ naturalSize }) => {
        setIsLoaded(true);
        onLoad(naturalSize.orientation === 'portrait');
      }}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      paused={!isPlaying}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      ref={videoRef}
      resizeMode="contain"
      source={source}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeMediaPlayback(): MediaPlaybackAdapter {
  return { AudioOutput, VideoOutput };
}
