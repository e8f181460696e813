import type { ReactElement } from 'react';
import type { SosAlert } from '@/data/sos';
import type { StackScreenProps } from '@/navigation/types';

import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';

import { radii } from '@/assets/theme';
import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { SkeletonBlock } from '@/components/atoms/SkeletonBlock';
import { SosSurface } from '@/components/atoms/SosSurface';
import { ListRow } from '@/components/molecules/ListRow';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowGroup } from '@/components/molecules/RowGroup';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { SavedDataNotice } from '@/components/molecules/SavedDataNotice';
import { SosHeadline } from '@/components/molecules/SosHeadline';
import { AlertFooter } from '@/components/organisms/AlertFooter';
import { GuardPositionMap } from '@/components/organisms/GuardPositionMap';
import { SosNotices } from '@/components/organisms/SosNotices';
import { RemovedRecordScreen } from '@/components/templates/RemovedRecordScreen';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { getErrorCode } from '@/data/ApiError';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useAcknowledgeSos, useSosAlertQuery } from '@/hooks/alerts';
import { formatSosLocation, isSosUnacknowledged } from '@/utils/sosAlerts';
import { formatAge, formatDateTime } from '@/utils/timeFormats';

import { SosTimeline } from './SosTimeline';

const TITLE = 'SOS alert';

function SosSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock borderRadius={radii.card} height={76} />
      <SkeletonBlock borderRadius={radii.card} height={200} />
      <RowsSkeleton />
    </>
  );
}

function SosPosition({ alert }: { alert: SosAlert }): ReactElement {
  const now = useCurrentTime(10_000);
  const positionAt = alert.positionAt ?? alert.startedAt;
  const caption = alert.resolvedAt
    ? `Last position, ${formatDateTime(positionAt, alert.siteTimezone ?? undefined)}`
    : `Position taken ${formatAge(now - Date.parse(positionAt))}`;
  return (
    <GuardPositionMap
      caption={caption}
      color="danger"
      guardName={alert.guardName}
      lat={alert.lat}
      lng={alert.lng}
    />
  );
}

export function SosDetailScreen({ route }: StackScreenProps<'SosDetail'>): ReactElement {
  const { alertId } = route.params;
  const query = useSosAlertQuery(alertId);
  const acknowledging = useAcknowledgeSos(alertId);
  const alert = query.data;

  if (getErrorCode(query.error) === 'not_found') {
    return <RemovedRecordScreen title={TITLE} />;
  }
  if (!alert) {
    return (
      <StackScreen title={TITLE}>
        <ScrollBody>
          <QueryFallback query={query} skeleton={<SosSkeleton />} />
        </ScrollBody>
      </StackScreen>
    );
  }

  const isUnacknowledged = isSosUnacknowledged(alert);
  return (
    <StackScreen
      footer={
        <AlertFooter
          isBusy={acknowledging.isPending}
          onAcknowledge={isUnacknowledged ? acknowledging.mutate : undefined}
          phoneNumber={alert.guardPhone}
        />
      }
      title={TITLE}
    >
      <ScrollBody onRefresh={query.refetch}>
        <SavedDataNotice query={query} />
        {alert.state === 'resolved' ? (
          <RowGroup>
            <ListRow
              leading={<IconTile icon={ShieldCheckIcon} tone="success" />}
              subtitle={formatSosLocation(alert)}
              title={alert.guardName}
              trailing={<Pill label="Resolved" tone="success" />}
            />
          </RowGroup>
        ) : (
          <SosSurface isAcknowledged={!isUnacknowledged}>
            <SosHeadline alert={alert} />
            <SosNotices acknowledgeError={acknowledging.error} alert={alert} />
          </SosSurface>
        )}
        <SosPosition alert={alert} />
        <SosTimeline alert={alert} />
      </ScrollBody>
    </StackScreen>
  );
}
