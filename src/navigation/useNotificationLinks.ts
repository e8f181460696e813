import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/account/contexts';

/** Opens the record of a pressed notification. Only an admin's notifications link to a record. */
export function useNotificationLinks(): void {
  const navigation = useNavigation();
  const { adapters, role } = useAccount();

  useEffect(
    () =>
      adapters.notifications.subscribeToPresses(({ recordId, topic }) => {
        if (role !== 'admin') {
          return;
        }
        if (topic === 'sos') {
          navigation.navigate('SosDetail', { alertId: recordId });
        }
        if (topic === 'emergency_response' || topic === 'patrol_alert') {
          navigation.navigate('ShiftAlertDetail', { alertId: recordId });
        }
        if (topic === 'incident') {
          navigation.navigate('IncidentDetail', { incidentId: recordId });
        }
      }),
    [adapters, navigation, role],
  );
}
