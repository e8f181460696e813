import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import HourglassIcon from 'lucide-react-native/icons/hourglass';
import InfoIcon from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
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
        <View style={styles.actions}>
          <Button
            label="Reject"
            onPress={() => setOpenSheet('reject')}
            style={styles.action}
            variant="secondary"
          />
          <Button
            isDisabled={!detail || detail.hasOtherSites}
            label="Approve"
            onPress={() => setOpenSheet('approve')}
            style={styles.action}
            variant="danger"
          />
        </View>
      }
      title="Deletion request"
    >
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<InitialsAvatar name={user.name} />}
            subtitle={`${ROLE_LABELS[user.role]}, asked ${formatDateTime(requestedAt)}`}
            title={user.name}
          />
          <ListRow
            leading={<IconTile icon={HourglassIcon} tone="warning" />}
            subtitle="If nobody answers, their data is deleted."
            title={formatDaysLeft(dueAt, now)}
          />
        </RowGroup>
        {detail?.hasOtherSites && (
          <NoticeBanner icon={InfoIcon} message={describeErrorCode('user_has_other_sites')} />
        )}
        {detail ? (
          <AccessLossWarnings user={detail} />
        ) : (
          <QueryFallback
            isErrorCompact
            query={userQuery}
            skeleton={<RowsSkeleton rowCount={1} />}
          />
        )}
        <DeletionEffects />
      </ScrollBody>
      <ConfirmSheet
        confirmLabel="Delete their data"
        isDestructive
        isVisible={openSheet === 'approve'}
        message="It is erased at once, and this cannot be undone. Their reports stay, under the name “Former user”."
        mutation={approval}
        onCancel={() => setOpenSheet(null)}
        onConfirm={() =>
          approval.mutate(undefined, { onSuccess: () => leaveWithMessage('Data deleted') })
        }
        title={`Delete ${user.name}’s data?`}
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

const styles = StyleSheet.create({
  action: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.small },
});
