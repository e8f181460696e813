import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ReportDraft } from '@/utils/reportRules';
import type { CapturePermission, EvidenceSource } from './useEvidenceCapture';

import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import ImagesIcon from 'lucide-react-native/icons/images';
import MicIcon from 'lucide-react-native/icons/mic';
import MicOffIcon from 'lucide-react-native/icons/mic-off';
import VideoIcon from 'lucide-react-native/icons/video';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { InlineError } from '@/components/atoms/InlineError';
import { Touchable } from '@/components/atoms/Touchable';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { useAccount } from '@/hooks/account/contexts';
import { useGrantedPermission } from '@/hooks/permissions/useGrantedPermission';
import { ATTACHMENT_PROBLEMS, getEvidence, MAX_EVIDENCE_COUNT } from '@/utils/reportRules';

import { AudioRecorderSheet } from './AudioRecorderSheet';
import { EvidenceItem } from './EvidenceItem';
import { LabeledField } from './LabeledField';
import { useEvidenceCapture } from './useEvidenceCapture';
import { VideoRecorder } from './VideoRecorder';

const SOURCES: { icon: LucideIcon; label: string; source: EvidenceSource }[] = [
  { icon: CameraIcon, label: 'Photo', source: 'photo' },
  { icon: VideoIcon, label: 'Video', source: 'video' },
  { icon: MicIcon, label: 'Audio', source: 'audio' },
  { icon: ImagesIcon, label: 'Library', source: 'library' },
];

const DENIED_NOTICES = {
  camera: { icon: CameraOffIcon, message: 'Photos and video need the camera. Open settings.' },
  microphone: { icon: MicOffIcon, message: 'Recording needs the microphone. Open settings.' },
};

function DeniedNotice({ name }: { name: CapturePermission }): null | ReactElement {
  const { isGranted, openSettings } = useGrantedPermission(name);
  return isGranted === false ? (
    <NoticeBanner {...DENIED_NOTICES[name]} onPress={openSettings} />
  ) : null;
}

interface Props {
  draft: ReportDraft;
}

export function EvidenceField({ draft }: Props): ReactElement {
  const { reports } = useAccount();
  const capture = useEvidenceCapture(draft);
  const evidence = getEvidence(draft);

  return (
    <LabeledField label="Evidence" note={`${evidence.length} of ${MAX_EVIDENCE_COUNT}`}>
      {evidence.map((attachment) => (
        <EvidenceItem
          attachment={attachment}
          key={attachment.id}
          onRemove={() => {
            capture.clearProblem();
            void reports.removeAttachment(draft, attachment);
          }}
        />
      ))}
      <InlineError message={capture.problem && ATTACHMENT_PROBLEMS[capture.problem]} />
      {capture.deniedPermission && <DeniedNotice name={capture.deniedPermission} />}
      <View style={styles.sources}>
        {SOURCES.map(({ icon: Icon, label, source }) => (
          <Touchable
            disabled={capture.activeSource !== undefined}
            key={source}
            onPress={() => capture.startCapture(source)}
            style={styles.source}
          >
            {capture.activeSource === source ? (
              <ActivityIndicator aria-hidden color={colors.text} />
            ) : (
              <Icon color={colors.text} size={20} />
            )}
            <AppText maxFontSizeMultiplier={1.2} variant="label">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      {capture.activeSource === 'audio' && (
        <AudioRecorderSheet onFinished={capture.finishCapture} />
      )}
      {capture.activeSource === 'video' && <VideoRecorder onFinished={capture.finishCapture} />}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  source: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.input,
    flex: 1,
    gap: spacing.tiny,
    justifyContent: 'center',
    minHeight: 64,
  },
  sources: { flexDirection: 'row', gap: spacing.small },
});
