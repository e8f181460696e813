import type { MediaOutputProps } from '@/adapters/mediaPlayback';

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/hooks/account/contexts';

export interface Playback {
  errorMessage: null | string;
  /** Playing, with no progress reported yet. */
  isLoading: boolean;
  isPlaying: boolean;
  /** Null while no file is loaded, so a screen downloads only what the user plays. */
  outputProps: MediaOutputProps | null;
  positionS: number;
  seekTo: (positionS: number) => void;
  togglePlayback: () => void;
}

/** The state of one player. It plays only while it holds the audio focus and its screen shows. */
export function usePlayback(uri: string): Playback {
  const { audioFocus } = useAccount();
  const releaseFocusRef = useRef<(() => void) | null>(null);
  // A refetch may change a signed URL. The one that was loaded stays until the file ends or fails.
  const [loadedUri, setLoadedUri] = useState<null | string>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [hasProgress, setHasProgress] = useState(false);
  const [positionS, setPositionS] = useState(0);
  const [seekRequest, setSeekRequest] = useState({ positionS: 0 });
  const [errorMessage, setErrorMessage] = useState<null | string>(null);

  const pausePlayback = useCallback(() => {
    releaseFocusRef.current?.();
    setIsPlaying(false);
  }, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', pausePlayback);
      return () => {
        subscription.remove();
        pausePlayback();
      };
    }, [pausePlayback]),
  );

  function startPlayback(): void {
    releaseFocusRef.current = audioFocus.acquireFocus('playback', pausePlayback);
    if (!releaseFocusRef.current) {
      setErrorMessage('This cannot play during an alarm or a recording.');
      return;
    }
    setErrorMessage(null);
    setLoadedUri(loadedUri ?? uri);
    setIsPlaying(true);
  }

  function seekTo(targetS: number): void {
    setPositionS(targetS);
    setSeekRequest({ positionS: targetS });
  }

  function unloadFile(resumePositionS: number): void {
    pausePlayback();
    setLoadedUri(null);
    setHasProgress(false);
    seekTo(resumePositionS);
  }

  const outputHandlers = {
    onEnd: () => unloadFile(0),
    onError: () => {
      unloadFile(positionS);
      setErrorMessage('Could not play this. Check your network and try again.');
    },
    onProgress: (currentS: number) => {
      setHasProgress(true);
      setPositionS(currentS);
    },
  };

  return {
    errorMessage,
    isLoading: isPlaying && !hasProgress,
    isPlaying,
    outputProps: loadedUri ? { ...outputHandlers, isPlaying, seekRequest, uri: loadedUri } : null,
    positionS,
    seekTo,
    togglePlayback: isPlaying ? pausePlayback : startPlayback,
  };
}
