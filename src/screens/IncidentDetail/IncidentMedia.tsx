import type { ReactElement } from 'react';
import type { Incident } from '@/data/incidents';
import type { Schemas } from '@/data/types';

import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import FileXIcon from 'lucide-react-native/icons/file-x';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { AudioPlayer } from '@/components/organisms/AudioPlayer';
import { PhotoViewer } from '@/components/organisms/PhotoViewer';
import { VideoPlayer } from '@/components/organisms/VideoPlayer';
import { useAdapters } from '@/hooks/account/contexts';
import { useQueuedUploads } from '@/hooks/drafts';
import { describeErrorCode } from '@/utils/errorMessages';
import { ATTACHMENT_LABELS } from '@/utils/incidentLabels';

type Attachment = Schemas['AttachmentResponse'];

interface Props {
  incident: Incident;
}

/** "video", or "video 2" when the report has several. */
function formatFileName(attachment: Attachment, attachments: Attachment[]): string {
  const sameKind = attachments.filter(({ kind }) => kind === attachment.kind);
  const name = ATTACHMENT_LABELS[attachment.kind].toLowerCase();
  return sameKind.length > 1 ? `${name} ${sameKind.indexOf(attachment) + 1}` : name;
}

export function IncidentMedia({ incident: { attachments, id: incidentId } }: Props): ReactElement {
  const { apiUrl } = useAdapters().transport;
  const queuedIds = new Set(useQueuedUploads(incidentId).map(({ id }) => id));
  const files = attachments.map((attachment) => ({
    ...attachment,
    durationS: attachment.durationS ?? 0,
    label: formatFileName(attachment, attachments),
    uri: apiUrl + attachment.url,
  }));
  // UploadStatus shows the state of the files that are on this phone.
  const remoteFiles = files.filter(({ id }) => !queuedIds.has(id));
  const pendingFiles = remoteFiles.filter(({ uploadState }) => uploadState === 'pending');
  const failedFiles = remoteFiles.filter(({ uploadState }) => uploadState === 'failed');
  const storedFiles = files.filter(({ uploadState }) => uploadState === 'done');
  const videos = storedFiles.filter(({ kind }) => kind === 'video');
  const photos = storedFiles.filter(({ kind }) => kind === 'photo');
  const audioClips = storedFiles.filter(({ kind }) => kind === 'audio');

  return (
    <>
      {pendingFiles.length > 0 && (
        <NoticeBanner
          icon={CloudUploadIcon}
          message={`Media pending: ${pendingFiles.map(({ label }) => label).join(', ')}`}
        />
      )}
      {failedFiles.map(({ failureCode, id, label }) => (
        <NoticeBanner
          icon={FileXIcon}
          key={id}
          message={`Upload of ${label} failed. ${describeErrorCode(failureCode ?? undefined)}`}
          tone="dangerText"
        />
      ))}
      {videos.map(({ durationS, id, label, uri }) => (
        <VideoPlayer durationS={durationS} key={id} label={label} uri={uri} />
      ))}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map(({ id, label, uri }) => (
            <PhotoViewer key={id} label={label} style={styles.photo} uri={uri} />
          ))}
        </View>
      )}
      {audioClips.map(({ durationS, id, label, uri }) => (
        <AudioPlayer durationS={durationS} key={id} label={label} uri={uri} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flexBasis: '40%', flexGrow: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
});
