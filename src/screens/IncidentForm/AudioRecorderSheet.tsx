import type { ReactElement } from 'react';
import type { RecorderOutcome } from './useRecorder';

import CircleStopIcon from 'lucide-react-native/icons/circle-stop';
import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { LevelBars } from '@/components/atoms/LevelBars';
import { Sheet } from '@/components/organisms/Sheet';
import { useAdapters } from '@/hooks/account/contexts';
import { MAX_DURATIONS_S } from '@/utils/reportRules';

import { RecordingClock } from './RecordingClock';
import { useRecorder } from './useRecorder';

const BAR_COUNT = 32;

interface Props {
  onFinished: (outcome: RecorderOutcome) => void;
}

/** Records from the moment it opens. However it is closed, the recording is kept. */
export function AudioRecorderSheet({ onFinished }: Props): ReactElement {
  const { mediaCapture } = useAdapters();
  const recorder = useRecorder(onFinished);
  const [levels, setLevels] = useState(() => Array.from({ length: BAR_COUNT }, () => 0));

  const startRecording = useEffectEvent(() =>
    recorder.record(() =>
      mediaCapture.startAudioRecording(MAX_DURATIONS_S.audio, (level) =>
        setLevels((previousLevels) => [...previousLevels.slice(1), level]),
      ),
    ),
  );
  useEffect(() => startRecording(), []);

  return (
    <Sheet
      isVisible
      onClose={recorder.finish}
      subtitle="You can play it back before you submit."
      title="Recording audio"
    >
      <LevelBars barWidth={4} color="accentText" height={64} levels={levels} />
      <RecordingClock elapsedMs={recorder.elapsedMs} maxDurationS={MAX_DURATIONS_S.audio} />
      <Button icon={CircleStopIcon} label="Stop recording" onPress={recorder.finish} />
    </Sheet>
  );
}
