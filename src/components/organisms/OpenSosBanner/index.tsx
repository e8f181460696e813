import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import SirenIcon from 'lucide-react-native/icons/siren';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';
import { useOpenSosQuery } from '@/hooks/alerts';
import { isSosUnacknowledged } from '@/utils/sosAlerts';

/** One alert opens its detail screen. Several open the Dashboard, which lists them. */
export function OpenSosBanner(): null | ReactElement {
  const navigation = useNavigation();
  const alerts = useOpenSosQuery().data ?? [];
  const [alert] = alerts;
  if (!alert) {
    return null;
  }
  const isOnlyAlert = alerts.length === 1;
  const isAcknowledged = !isSosUnacknowledged(alert);

  return (
    <Touchable
      onPress={() =>
        isOnlyAlert
          ? navigation.navigate('SosDetail', { alertId: alert.id })
          : navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true })
      }
      style={[styles.banner, isAcknowledged && styles.acknowledgedBanner]}
    >
      <SirenIcon color={colors.white} size={20} />
      <AppText color="white" numberOfLines={2} style={styles.title} variant="bodyStrong">
        {isOnlyAlert ? `SOS: ${alert.guardName}` : `${alerts.length} open SOS alerts`}
      </AppText>
      <AppText color="white" variant="label">
        {isAcknowledged ? 'Still open' : 'Respond'}
      </AppText>
      <ChevronRightIcon color={colors.white} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  acknowledgedBanner: { backgroundColor: colors.dangerDeep },
  banner: {
    alignItems: 'center',
    backgroundColor: colors.danger,
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: spacing.small,
    marginBottom: spacing.medium,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
  },
  title: { flex: 1 },
});
