import type { ReactElement } from 'react';

import CircleXIcon from 'lucide-react-native/icons/circle-x';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { DeletionEffects } from '@/components/molecules/DeletionEffects';
import { ListRow } from '@/components/molecules/ListRow';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowGroup } from '@/components/molecules/RowGroup';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAccount } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useUnsentCount } from '@/hooks/account/useUnsentCount';
import { useDeletionRequestsQuery, useRequestDeletion } from '@/hooks/deletionRequests';
import { formatCount, formatDaysLeft } from '@/utils/textFormats';

export function DataDeletionScreen(): ReactElement {
  const { userId } = useAccount();
  const now = useCurrentTime(60_000);
  const requestsQuery = useDeletionRequestsQuery({ limit: 1, userId });
  const request = useRequestDeletion();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const latestRequest = requestsQuery.data?.[0];
  const canRequest = requestsQuery.data && latestRequest?.state !== 'open';

  return (
    <StackScreen
      footer={
        canRequest && (
          <Button
            isDisabled={unsentCount > 0}
            label="Request data deletion"
            onPress={() => setIsConfirming(true)}
            variant="danger"
          />
        )
      }
      title="Your data"
    >
      <ScrollBody onRefresh={requestsQuery.refetch}>
        {!requestsQuery.data && (
          <QueryFallback
            isErrorCompact
            query={requestsQuery}
            skeleton={<RowsSkeleton rowCount={1} />}
          />
        )}
        {latestRequest?.state === 'open' && (
          <RowGroup>
            <ListRow
              leading={<IconTile icon={HourglassIcon} tone="warning" />}
              subtitle={`${formatDaysLeft(latestRequest.dueAt, now)}. An admin may approve it sooner.`}
              title="Deletion requested"
            />
          </RowGroup>
        )}
        {latestRequest?.state === 'rejected' && (
          <RowGroup>
            <ListRow
              leading={<IconTile icon={CircleXIcon} tone="warning" />}
              subtitle={latestRequest.rejectionReason}
              title="Your last request was declined"
            />
          </RowGroup>
        )}
        {canRequest && unsentCount > 0 && (
          <NoticeBanner
            icon={CloudUploadIcon}
            message={`You can ask once everything is sent. ${formatCount(unsentCount, 'item')} still on this phone.`}
          />
        )}
        <AppText color="textSecondary">
          Your account is deleted when an admin approves, or after 30 days if nobody answers.
        </AppText>
        <DeletionEffects />
      </ScrollBody>
      <ConfirmSheet
        confirmLabel="Send request"
        isDestructive
        isVisible={isConfirming}
        message="You will no longer be able to sign in. Your reports stay, as by “Former user”."
        mutation={request}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => request.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
        title="Delete your data?"
      />
    </StackScreen>
  );
}
