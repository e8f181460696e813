import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import CircleCheckIcon from 'lucide-react-native/icons/circle-check';

import { QueryFallback } from '@/components/molecules/QueryFallback';
import { StateMessage } from '@/components/molecules/StateMessage';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useOpenShiftAlerts } from '@/hooks/alerts';

import { OpenShiftAlert } from './OpenShiftAlert';

export function ShiftAlertDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ShiftAlertDetail'>): ReactElement {
  const { alerts, ...query } = useOpenShiftAlerts();
  const alert = alerts.find(({ record }) => record.id === route.params.alertId);

  if (alert) {
    return <OpenShiftAlert alert={alert} key={alert.record.id} />;
  }
  return (
    <StackScreen title="Alert">
      <ScrollBody>
        {query.isFetched && !query.error ? (
          <StateMessage
            action={{ label: 'Done', onPress: navigation.goBack }}
            icon={CircleCheckIcon}
            message="An admin acknowledged this alert, or it cleared by itself."
            title="No longer open"
            tone="success"
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
