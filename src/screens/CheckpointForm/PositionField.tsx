import type { ReactElement } from 'react';

import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import XIcon from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { Surface } from '@/components/atoms/Surface';
import { ListRow } from '@/components/molecules/ListRow';
import { PositionRequestNotice } from '@/components/molecules/PositionRequestNotice';
import { usePositionRequest } from '@/hooks/location/usePositionRequest';

interface CheckpointPosition {
  lat: null | number;
  lng: null | number;
}

interface Props {
  onChange: (position: CheckpointPosition) => void;
  position: CheckpointPosition;
}

export function PositionField({ onChange, position: { lat, lng } }: Props): ReactElement {
  const { requestPosition, status } = usePositionRequest((fix) =>
    onChange({ lat: fix.lat, lng: fix.lng }),
  );
  const isSet = lat !== null && lng !== null;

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
      <PositionRequestNotice status={status} />
      <Button
        icon={LocateFixedIcon}
        isBusy={status === 'locating'}
        label="Use my position"
        onPress={requestPosition}
        variant="secondary"
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small, paddingTop: spacing.tiny },
});
