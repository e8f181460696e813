import type { ReactElement } from 'react';
import type { StartRecording } from '@/adapters/mediaCapture';
import type { RecorderOutcome } from './useRecorder';

import CircleStopIcon from 'lucide-react-native/icons/circle-stop';
import VideoIcon from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { TorchButton } from '@/components/molecules/TorchButton';
import { FullScreenModal } from '@/components/templates/FullScreenModal';
import { useAdapters } from '@/hooks/account/contexts';
import { MAX_DURATIONS_S } from '@/utils/reportRules';

import { RecordingClock } from './RecordingClock';
import { useRecorder } from './useRecorder';

interface Props {
  onFinished: (outcome: RecorderOutcome) => void;
}

export function VideoRecorder({ onFinished }: Props): ReactElement {
  const { VideoCamera } = useAdapters().mediaCapture;
  const { elapsedMs, finish, record } = useRecorder(onFinished);
  const [camera, setCamera] = useState<{ hasTorch: boolean; startRecording: StartRecording }>();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <FullScreenModal isVisible onClose={finish} title="Record video">
      <View style={styles.body}>
        <View style={styles.viewfinder}>
          <VideoCamera
            isTorchOn={isTorchOn}
            onError={() => onFinished('failed')}
            onReady={setCamera}
          />
          {camera?.hasTorch && (
            <View style={styles.torch}>
              <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
            </View>
          )}
        </View>
        <RecordingClock elapsedMs={elapsedMs} maxDurationS={MAX_DURATIONS_S.video} />
        {elapsedMs === null ? (
          <Button
            icon={VideoIcon}
            isBusy={!camera}
            label="Start recording"
            onPress={() => camera && record(() => camera.startRecording(MAX_DURATIONS_S.video))}
          />
        ) : (
          <Button icon={CircleStopIcon} label="Stop recording" onPress={finish} />
        )}
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.medium, padding: spacing.gutter, paddingTop: 0 },
  torch: { position: 'absolute', right: spacing.small, top: spacing.small },
  viewfinder: {
    backgroundColor: colors.black,
    borderRadius: radii.card,
    flex: 1,
    overflow: 'hidden',
  },
});
