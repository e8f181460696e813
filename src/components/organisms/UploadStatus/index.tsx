import type { ReactElement } from 'react';
import type { QueuedUpload } from '@/services/incidents/AttachmentUploader';
import type { QueueItem } from '@/services/sync/types';

import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { CompletionBar } from '@/components/atoms/CompletionBar';
import { IconTile } from '@/components/atoms/IconTile';
import { InlineError } from '@/components/atoms/InlineError';
import { Surface } from '@/components/atoms/Surface';
import { ListRow } from '@/components/molecules/ListRow';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useQueuedUploads } from '@/hooks/drafts';
import { useQueueValue } from '@/hooks/sync';
import { describeErrorCode } from '@/utils/errorMessages';
import { ATTACHMENT_LABELS } from '@/utils/incidentLabels';
import { formatCount } from '@/utils/textFormats';

function UploadRow({ item }: { item: QueueItem<QueuedUpload> }): ReactElement {
  const percent = useAccountState(({ drafts: { uploadProgress } }) =>
    uploadProgress?.attachmentId === item.id ? Math.floor(100 * uploadProgress.fraction) : null,
  );
  const label = ATTACHMENT_LABELS[item.body.kind];
  const idleStatus = item.failureCode ? 'Failed' : 'Waiting';
  return (
    <View style={styles.upload}>
      <View style={styles.labels}>
        <AppText variant="captionStrong">{label}</AppText>
        <AppText color={item.failureCode ? 'dangerText' : 'textSecondary'} variant="caption">
          {percent === null ? idleStatus : `${percent}%`}
        </AppText>
      </View>
      {item.failureCode ? (
        <InlineError message={describeErrorCode(item.failureCode)} />
      ) : (
        <CompletionBar count={percent ?? 0} label={`${label} upload`} total={100} />
      )}
    </View>
  );
}

interface Props {
  incidentId: string;
}

/** The files of a report that this phone has yet to upload. It shows nothing when there are none. */
export function UploadStatus({ incidentId }: Props): null | ReactElement {
  const queue = useAccount().queues.uploads;
  const items = useQueuedUploads(incidentId);
  const isStalled = useQueueValue(queue, (uploads) => uploads.isStalled);
  const isSending = useAccountState((state) => state.drafts.uploadProgress !== null);
  if (items.length === 0) {
    return null;
  }
  const failedItems = items.filter(({ failureCode }) => failureCode);
  const hasFailed = failedItems.length > 0;
  const isPaused = isStalled && !isSending && failedItems.length < items.length;

  function retryUploads(): void {
    failedItems.forEach(({ id }) => void queue.retryItem(id));
    queue.flush();
  }

  return (
    <Surface style={styles.card}>
      <ListRow
        leading={<IconTile icon={CloudUploadIcon} tone={hasFailed ? 'dangerText' : 'warning'} />}
        subtitle={
          isPaused
            ? 'The upload was interrupted. It will try again by itself.'
            : 'Each stays on this phone until it has arrived.'
        }
        title={`${formatCount(items.length, 'file')} to upload`}
      />
      {items.map((item) => (
        <UploadRow item={item} key={item.id} />
      ))}
      {(hasFailed || isPaused) && (
        <Button
          icon={RotateCwIcon}
          label="Retry upload"
          onPress={retryUploads}
          variant="secondary"
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.tiny },
  labels: { flexDirection: 'row', gap: spacing.small, justifyContent: 'space-between' },
  upload: { gap: 6 },
});
