import type { ReactElement } from 'react';
import type { LocalAttachment } from '@/utils/reportRules';

import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { IconButton } from '@/components/atoms/IconButton';
import { AudioPlayer } from '@/components/organisms/AudioPlayer';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { PhotoViewer } from '@/components/organisms/PhotoViewer';
import { VideoPlayer } from '@/components/organisms/VideoPlayer';
import { useAdapters } from '@/hooks/account/contexts';
import { ATTACHMENT_LABELS } from '@/utils/incidentLabels';

interface Props {
  attachment: LocalAttachment;
  onRemove: () => void;
}

export function EvidenceItem({ attachment, onRemove }: Props): ReactElement {
  const { kind, path } = attachment;
  const uri = useAdapters().mediaCapture.files.getUri(path);
  const [isConfirming, setIsConfirming] = useState(false);
  const durationS = attachment.durationS ?? 0;
  const name = ATTACHMENT_LABELS[kind].toLowerCase();
  const isAudio = kind === 'audio';

  return (
    <View style={styles.item}>
      <View style={styles.media}>
        {isAudio && <AudioPlayer durationS={durationS} uri={uri} />}
        {kind === 'video' && <VideoPlayer durationS={durationS} uri={uri} />}
        {kind === 'photo' && <PhotoViewer uri={uri} />}
      </View>
      <View style={!isAudio && styles.overlay}>
        <IconButton
          backgroundColor={isAudio ? undefined : tintColor('black', 0.55)}
          icon={XIcon}
          label={`Remove ${name}`}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmSheet
        cancelLabel="Keep it"
        confirmLabel="Remove"
        isDestructive
        isVisible={isConfirming}
        message="Anything recorded in this app is deleted for good."
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onRemove();
        }}
        title={`Remove this ${name}?`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    flexDirection: 'row',
  },
  media: { flex: 1 },
  overlay: { position: 'absolute', right: spacing.tiny, top: spacing.tiny },
});
