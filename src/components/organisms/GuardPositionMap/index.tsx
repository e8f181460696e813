import type { ReactElement } from 'react';
import type { ColorName } from '@/assets/theme';

import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { MapArea } from '@/components/organisms/MapArea';
import { formatInitials } from '@/utils/textFormats';

const MAP_HEIGHT = 200;

interface Props {
  /** Says when the position was taken. */
  caption: string;
  color: ColorName;
  guardName: string;
  lat: null | number;
  lng: null | number;
}

/** A guard's pin, with the coordinates as text to read out to the emergency services. */
export function GuardPositionMap({ caption, color, guardName, lat, lng }: Props): ReactElement {
  if (lat === null || lng === null) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon={MapPinOffIcon} tone="warning" />}
          subtitle="The guard's phone sent no position."
          title="Position unknown"
        />
      </RowGroup>
    );
  }
  const initials = formatInitials(guardName);
  const pin = { color, hasHalo: true, id: 'guard', initials, label: guardName, lat, lng };
  return (
    <>
      <MapArea emptyMessage="Position unknown" height={MAP_HEIGHT} pins={[pin]} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={MapPinIcon} />}
          subtitle={caption}
          title={`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        />
      </RowGroup>
    </>
  );
}
