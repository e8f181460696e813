import type { ReactElement } from 'react';

import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SectionTitle } from '@/components/molecules/SectionTitle';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useOpenShiftAlerts, useOpenSosQuery } from '@/hooks/alerts';

import { ShiftAlertRow } from './ShiftAlertRow';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 10;

interface Props {
  /** Filters routine alerts only. Undefined means all sites. */
  siteId: string | undefined;
}

/** Quick responses and patrol alerts, until they are acknowledged. */
export function AttentionSection({ siteId }: Props): ReactElement {
  const { alerts, error, refetch } = useOpenShiftAlerts();
  // OpenSosCards already shows a notice for a failure that is common to all alerts.
  const isFailureShown = useOpenSosQuery().isError;
  const now = useCurrentTime(30_000);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const siteAlerts = alerts.filter(
    ({ isUrgent, record }) => isUrgent || !siteId || record.siteId === siteId,
  );

  return (
    <>
      {siteAlerts.length > 0 && (
        <>
          <SectionTitle title={`Needs attention (${siteAlerts.length})`} />
          <RowGroup>
            {siteAlerts.slice(0, rowCount).map((alert) => (
              <ShiftAlertRow alert={alert} key={alert.record.id} now={now} />
            ))}
            {siteAlerts.length > rowCount && (
              <Button
                label="Show more"
                onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
                variant="link"
              />
            )}
          </RowGroup>
        </>
      )}
      {error && !isFailureShown && (
        <NoticeBanner
          icon={CloudOffIcon}
          message="Could not check for guards' alerts. Tap to retry."
          onPress={refetch}
        />
      )}
    </>
  );
}
