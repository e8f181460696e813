import type { ReactElement, ReactNode } from 'react';
import type { MapPin, MapPoint } from '@/adapters/map';

import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import MaximizeIcon from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { Touchable } from '@/components/atoms/Touchable';
import { FullScreenModal } from '@/components/templates/FullScreenModal';
import { useAccountState, useAdapters } from '@/hooks/account/contexts';

import { MapLoader } from './MapLoader';
import { MapNotice } from './MapNotice';

interface Props {
  /** Laid in a row over the map's top left corner, clear of Google's logo. */
  children?: ReactNode;
  /** Shown when there is no pin and no trail. */
  emptyMessage: string;
  height: number;
  pins: MapPin[];
  trails?: MapPoint[][];
}

/** A still map that opens full screen when pressed, or a notice that says why there is no map. */
export function MapArea({
  children,
  emptyMessage,
  height,
  pins,
  trails = [],
}: Props): ReactElement {
  const { MapCanvas } = useAdapters();
  const isOnline = useAccountState((state) => state.sync.isOnline);
  const [isExpanded, setIsExpanded] = useState(false);

  function renderMap(isInteractive: boolean): ReactElement {
    if (pins.length === 0 && trails.every((trail) => trail.length === 0)) {
      return <MapNotice icon={MapPinIcon} message={emptyMessage} />;
    }
    if (!MapCanvas) {
      return <MapNotice icon={MapPinOffIcon} message="The map is not available." />;
    }
    if (!isOnline) {
      return <MapNotice icon={CloudOffIcon} message="The map needs a network." />;
    }
    return (
      <MapLoader Canvas={MapCanvas} isInteractive={isInteractive} pins={pins} trails={trails}>
        {!isInteractive && (
          <Touchable
            aria-label="Open the map full screen"
            onPress={() => setIsExpanded(true)}
            style={[StyleSheet.absoluteFill, styles.expandButton]}
          >
            <View style={styles.expandIcon}>
              <MaximizeIcon color={colors.text} size={16} />
            </View>
          </Touchable>
        )}
      </MapLoader>
    );
  }

  return (
    <View style={[styles.frame, { height }]}>
      {renderMap(false)}
      <View style={styles.overlay}>{children}</View>
      <FullScreenModal isVisible={isExpanded} onClose={() => setIsExpanded(false)} title="Map">
        {renderMap(true)}
        <View style={styles.overlay}>{children}</View>
      </FullScreenModal>
    </View>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.small },
  expandIcon: {
    backgroundColor: tintColor('background', 0.8),
    borderRadius: radii.round,
    padding: spacing.small,
  },
  frame: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  overlay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    left: 10,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 10,
    top: 10,
  },
});
