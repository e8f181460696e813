import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import Share2Icon from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { CheckpointQrCode } from '@/components/atoms/CheckpointQrCode';
import { Pill } from '@/components/atoms/Pill';
import { announceError } from '@/components/molecules/toast';
import { RemovedRecordScreen } from '@/components/templates/RemovedRecordScreen';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAdapters } from '@/hooks/account/contexts';
import { useCheckpointsQuery } from '@/hooks/checkpoints';
import { useSite } from '@/hooks/sites';

import { CheckpointActions } from './CheckpointActions';

export function CheckpointCodeScreen({ route }: StackScreenProps<'CheckpointCode'>): ReactElement {
  const { checkpointId, siteId } = route.params;
  const { sharing } = useAdapters();
  const site = useSite(siteId);
  const checkpoint = useCheckpointsQuery(siteId).data?.find(({ id }) => id === checkpointId);
  const labelRef = useRef<View>(null);

  if (!site || !checkpoint?.qrPayload) {
    return <RemovedRecordScreen title="Checkpoint" />;
  }

  return (
    <StackScreen
      accessory={
        !checkpoint.active && (
          <View style={styles.accessory}>
            <Pill label="Inactive" />
          </View>
        )
      }
      footer={
        <Button
          icon={Share2Icon}
          label="Share QR code"
          onPress={() =>
            sharing
              .shareViewAsImage(labelRef, `checkpoint-${checkpoint.order}`)
              .catch(announceError)
          }
        />
      }
      title="Checkpoint"
    >
      <ScrollBody>
        <View style={styles.labelFrame}>
          <View collapsable={false} ref={labelRef} style={styles.label}>
            <CheckpointQrCode
              checkpointName={checkpoint.name}
              qrPayload={checkpoint.qrPayload}
              size={240}
            />
            <AppText color="background" isCentered variant="subtitle">
              {checkpoint.name}
            </AppText>
            <AppText color="border" isCentered variant="caption">
              {site.name}
            </AppText>
          </View>
        </View>
        <CheckpointActions checkpoint={checkpoint} />
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  accessory: { marginRight: spacing.medium },
  label: {
    alignItems: 'center',
    backgroundColor: colors.white,
    padding: spacing.large,
    paddingBottom: spacing.section,
  },
  labelFrame: { borderRadius: radii.card, overflow: 'hidden' },
});
