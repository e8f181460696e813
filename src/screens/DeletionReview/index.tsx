import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import InfoIcon from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { Pill } from '@/components/atoms/Pill';
import { AccessLossWarnings } from '@/components/molecules/AccessLossWarnings';
import { DeletionEffects } from '@/components/molecules/DeletionEffects';
import { ListRow } from '@/components/molecules/ListRow';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowGroup } from '@/components/molecules/RowGroup';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { announceSuccess } from '@/components/molecules/toast';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useApproveDeletion } from '@/hooks/deletionRequests';
import { useUserQuery } from '@/hooks/users';
import { describeErrorCode } from '@/utils/errorMessages';
import { formatDaysLeft, ROLE_LABELS } from '@/utils/textFormats';
import { formatDateTime } from '@/utils/timeFormats';

import { RejectionSheet } from './RejectionSheet';

export function DeletionReviewScreen({
  navigation,
  route,
}: StackScreenProps<'DeletionReview'>): ReactElement {
  const { dueAt, id, requestedAt, user, userId } = route.params.request;
  const now = useCurrentTime(60_000);
  const userQuery = useUserQuery(userId);
  const detail = userQuery.data;
  const approval = useApproveDeletion(id);
  const [openSheet, setOpenSheet] = useState<'approve' | 'reject' | null>(null);

  function leaveWithMessage(message: string): void {
    setOpenSheet(null);
    announceSuccess(message);
    navigation.goBack();
  }

  return (
    <StackScreen
      footer={
        <>
          <Button
            isDisabled={!detail || detail.hasOtherSites}
            label="Approve"
            onPress={() => setOpenSheet('approve')}
            variant="danger"
          />
          <Button label="Reject" onPress={() => setOpenSheet('reject')} variant="secondary" />
        </>
      }
      title="Deletion request"
    >
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<InitialsAvatar name={user.name} />}
            subtitle={`${ROLE_LABELS[user.role]}, asked ${formatDateTime(requestedAt)}`}
            title={user.name}
            trailing={<Pill label={formatDaysLeft(dueAt, now)} tone="warning" />}
          />
        </RowGroup>
        {detail?.hasOtherSites && (
          <NoticeBanner icon={InfoIcon} message={describeErrorCode('user_has_other_sites')} />
        )}
        {detail ? (
          <AccessLossWarnings user={detail} />
        ) : (
          <QueryFallback query={userQuery} skeleton={<RowsSkeleton rowCount={1} />} />
        )}
        <AppText color="textSecondary">
          If nobody answers, their data is deleted 30 days after the request.
        </AppText>
        <DeletionEffects />
      </ScrollBody>
      <ConfirmSheet
        confirmLabel="Delete their data"
        isDestructive
        isVisible={openSheet === 'approve'}
        message="It is erased at once, and this cannot be undone. Their reports stay, as by “Former user”."
        mutation={approval}
        onCancel={() => setOpenSheet(null)}
        onConfirm={() =>
          approval.mutate(undefined, { onSuccess: () => leaveWithMessage('Data deleted') })
        }
        title={`Delete ${user.name}?`}
      />
      <RejectionSheet
        isVisible={openSheet === 'reject'}
        onClose={() => setOpenSheet(null)}
        onRejected={() => leaveWithMessage('Request rejected')}
        requestId={id}
      />
    </StackScreen>
  );
}
