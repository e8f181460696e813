import type { ReactElement } from 'react';
import type { SosAlert } from '@/data/sos';

import { useNavigation } from '@react-navigation/native';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { SosSurface } from '@/components/atoms/SosSurface';
import { Touchable } from '@/components/atoms/Touchable';
import { CallGuardButton } from '@/components/molecules/CallGuardButton';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { SosHeadline } from '@/components/molecules/SosHeadline';
import { SosNotices } from '@/components/organisms/SosNotices';
import { useAcknowledgeSos, useOpenSosQuery } from '@/hooks/alerts';
import { isSosUnacknowledged } from '@/utils/sosAlerts';

function OpenSosCard({ alert }: { alert: SosAlert }): ReactElement {
  const navigation = useNavigation();
  const acknowledging = useAcknowledgeSos(alert.id);
  const isAcknowledged = !isSosUnacknowledged(alert);
  const openDetail = (): void => navigation.navigate('SosDetail', { alertId: alert.id });

  return (
    <SosSurface isAcknowledged={isAcknowledged}>
      <Touchable hitSlop={spacing.small} onPress={openDetail}>
        <SosHeadline alert={alert} numberOfLines={2} />
      </Touchable>
      <SosNotices acknowledgeError={acknowledging.error} alert={alert} />
      <View style={styles.actions}>
        <Button
          isBusy={acknowledging.isPending}
          label={isAcknowledged ? 'View on map' : 'Acknowledge'}
          onPress={isAcknowledged ? openDetail : acknowledging.mutate}
          style={styles.mainAction}
          variant="onDangerPrimary"
        />
        <CallGuardButton
          phoneNumber={alert.guardPhone}
          style={styles.call}
          variant="onDangerSecondary"
        />
      </View>
    </SosSurface>
  );
}

/** The site filter does not apply: it must never hide an SOS. */
export function OpenSosCards(): ReactElement {
  const query = useOpenSosQuery();
  return (
    <>
      {query.data?.map((alert) => (
        <OpenSosCard alert={alert} key={alert.id} />
      ))}
      {query.isError && (
        <NoticeBanner
          icon={CloudOffIcon}
          message="Could not check for SOS alerts. Tap to retry."
          onPress={query.refetch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  call: { flexGrow: 1 },
  mainAction: { flexGrow: 3 },
});
