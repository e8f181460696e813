import type { CapturedFile, Recording } from '@/adapters/mediaCapture';

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/hooks/account/contexts';

const TICK_INTERVAL_MS = 250;

/** `interrupted`: the alarm holds the audio session, and nothing had been recorded. */
export type RecorderOutcome = 'canceled' | 'failed' | 'interrupted' | CapturedFile;

export interface Recorder {
  /** Null until the recording has started. */
  elapsedMs: null | number;
  /** Ends the session, and keeps what has been recorded. */
  finish: () => void;
  /** Only the first call has an effect. */
  record: (startRecording: () => Promise<Recording>) => void;
}

/**
 * One recording session. It holds the audio focus while mounted. Losing the focus, leaving the app
 * and unmounting each end the recording and still deliver its file.
 */
export function useRecorder(onFinished: (outcome: RecorderOutcome) => void): Recorder {
  const { adapters, audioFocus } = useAccount();
  const session = useRef<{ hasBegun?: true; isEnding?: true; recording?: Recording }>({}).current;
  const [elapsedMs, setElapsedMs] = useState<null | number>(null);

  function endSession(outcomeWithoutFile: RecorderOutcome): void {
    session.isEnding = true;
    session.recording?.stop();
    if (!session.hasBegun) {
      onFinished(outcomeWithoutFile);
    }
  }

  async function record(startRecording: () => Promise<Recording>): Promise<void> {
    if (session.hasBegun || session.isEnding) {
      return;
    }
    session.hasBegun = true;
    let timer: ReturnType<typeof setInterval> | undefined;
    try {
      session.recording = await startRecording();
      if (session.isEnding) {
        session.recording.stop();
      }
      const startTime = Date.now();
      setElapsedMs(0);
      timer = setInterval(() => setElapsedMs(Date.now() - startTime), TICK_INTERVAL_MS);
      onFinished(await session.recording.file);
    } catch (error) {
      adapters.crashReports.reportError(error);
      onFinished('failed');
    } finally {
      clearInterval(timer);
    }
  }

  const handleInterruption = useEffectEvent(endSession);
  useEffect(() => {
    const releaseFocus = audioFocus.acquireFocus('recording', () =>
      handleInterruption('interrupted'),
    );
    if (!releaseFocus) {
      handleInterruption('interrupted');
    }
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        handleInterruption('canceled');
      }
    });
    return () => {
      subscription.remove();
      session.isEnding = true;
      session.recording?.stop();
      releaseFocus?.();
    };
  }, [audioFocus, session]);

  return {
    elapsedMs,
    finish: () => endSession('canceled'),
    record: (startRecording) => void record(startRecording),
  };
}
