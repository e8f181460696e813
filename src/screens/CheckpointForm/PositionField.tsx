import type { ReactElement } from 'react';

import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { InlineError } from '@/components/atoms/InlineError';
import { Surface } from '@/components/atoms/Surface';
import { ListRow } from '@/components/molecules/ListRow';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { useAccount } from '@/hooks/account/contexts';
import { useGrantedPermission } from '@/hooks/permissions/useGrantedPermission';

const FIX_TIMEOUT_MS = 20_000;

interface CheckpointPosition {
  lat: null | number;
  lng: null | number;
}

interface Props {
  onChange: (position: CheckpointPosition) => void;
  position: CheckpointPosition;
}

export function PositionField({ onChange, position: { lat, lng } }: Props): ReactElement {
  const { location } = useAccount();
  const permission = useGrantedPermission('location');
  const [status, setStatus] = useState<'denied' | 'idle' | 'locating' | 'noFix'>('idle');
  const isSet = lat !== null && lng !== null;

  async function readPosition(): Promise<void> {
    if (!(await permission.requestPermission())) {
      setStatus('denied');
      return;
    }
    setStatus('locating');
    const fix = await location.waitForFix(FIX_TIMEOUT_MS);
    setStatus(fix ? 'idle' : 'noFix');
    if (fix) {
      onChange({ lat: fix.lat, lng: fix.lng });
    }
  }

  return (
    <Surface style={styles.field}>
      <ListRow
        leading={<IconTile icon={MapPinIcon} tone={isSet ? 'success' : 'accentText'} />}
        subtitle={
          isSet
            ? `${lat.toFixed(5)}, ${lng.toFixed(5)}`
            : 'Optional. Set it while standing there, and scans made far away are flagged.'
        }
        title="Position"
        trailing={
          isSet && (
            <IconButton
              color="textSecondary"
              icon={XIcon}
              label="Clear position"
              onPress={() => onChange({ lat: null, lng: null })}
            />
          )
        }
      />
      {status === 'noFix' && (
        <InlineError message="No GPS signal. Check that location is on, and try again outside." />
      )}
      {status === 'denied' && (
        <NoticeBanner
          icon={MapPinOffIcon}
          message="Location is not allowed. Open settings."
          onPress={permission.openSettings}
        />
      )}
      <Button
        icon={LocateFixedIcon}
        isBusy={status === 'locating'}
        label="Use my position"
        onPress={readPosition}
        variant="secondary"
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small, paddingTop: spacing.tiny },
});
