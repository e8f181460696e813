import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ScanQrCodeIcon from 'lucide-react-native/icons/scan-qr-code';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { NoSitesMessage } from '@/components/organisms/NoSitesMessage';
import { useActiveShift, useGuardSite } from '@/hooks/shift';
import { useSitesQuery } from '@/hooks/sites';

import { OffShiftCard } from './OffShiftCard';
import { OnShiftCard } from './OnShiftCard';

export function ShiftSection(): ReactElement {
  const navigation = useNavigation();
  const sitesQuery = useSitesQuery();
  const site = useGuardSite();
  const shift = useActiveShift();

  if (shift) {
    return (
      <>
        <OnShiftCard shift={shift} timezone={site?.timezone} />
        <Button
          icon={ScanQrCodeIcon}
          label="Scan checkpoint"
          onPress={() => navigation.navigate('Scan')}
          style={styles.scanButton}
        />
      </>
    );
  }
  if (site) {
    return <OffShiftCard site={site} />;
  }
  return sitesQuery.data ? (
    <NoSitesMessage />
  ) : (
    <QueryFallback query={sitesQuery} skeleton={<RowsSkeleton rowCount={3} />} />
  );
}

const styles = StyleSheet.create({
  scanButton: { minHeight: 68 },
});
