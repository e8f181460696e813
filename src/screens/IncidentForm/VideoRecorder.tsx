import type { ReactElement } from 'react';
import type { StartRecording } from '@/adapters/mediaCapture';
import type { RecorderOutcome } from './useRecorder';

import FlashlightIcon from 'lucide-react-native/icons/flashlight';
import SquareIcon from 'lucide-react-native/icons/square';
import VideoIcon from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { useAdapters } from '@/hooks/account/contexts';
import { MAX_DURATIONS_S } from '@/utils/reportRules';

import { FullScreenModal } from './FullScreenModal';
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
    <FullScreenModal
      accessory={
        camera?.hasTorch && (
          <IconButton
            backgroundColor={isTorchOn ? colors.warning : undefined}
            color={isTorchOn ? 'background' : 'text'}
            icon={FlashlightIcon}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      onClose={finish}
      title="Record video"
    >
      <View style={styles.viewfinder}>
        <VideoCamera
          isTorchOn={isTorchOn}
          onError={() => onFinished('failed')}
          onReady={setCamera}
        />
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
        <Button icon={SquareIcon} label="Stop recording" onPress={finish} />
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    backgroundColor: colors.black,
    borderRadius: radii.card,
    flex: 1,
    overflow: 'hidden',
  },
});
