import type { ReactElement } from 'react';
import type { LatLng, MapStyleElement } from 'react-native-maps';
import type { MapCanvasProps, MapPin, MapPoint } from '@/adapters/map';

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { MAP_COLORS } from '@/adapters/map';
import { colors } from '@/assets/theme';
import { computeMapRegion, isInRegion } from '@/utils/mapRegion';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for a pin's view to be laid out and drawn. */
const VIEW_TRACKING_DURATION_MS = 1000;

const DARK_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: MAP_COLORS.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: MAP_COLORS.land }] },
  {
    elementType: 'geometry.stroke',
    featureType: 'landscape.man_made',
    stylers: [{ color: MAP_COLORS.road }],
  },
  { elementType: 'geometry', featureType: 'poi', stylers: [{ color: MAP_COLORS.building }] },
  { elementType: 'geometry', featureType: 'road', stylers: [{ color: MAP_COLORS.road }] },
  { elementType: 'geometry', featureType: 'water', stylers: [{ color: MAP_COLORS.water }] },
];

function toLatLng({ lat, lng }: MapPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

interface PinMarkerProps extends Pick<MapCanvasProps, 'PinIcon'> {
  pin: MapPin;
}

/** While a marker tracks its view, iOS redraws that view in every frame. */
function PinMarker({ pin, PinIcon }: PinMarkerProps): ReactElement {
  const [isTrackingView, setIsTrackingView] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingView(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      anchor={CENTER_ANCHOR}
      coordinate={toLatLng(pin)}
      title={pin.label}
      tracksViewChanges={isTrackingView}
      zIndex={pin.hasHalo ? 1 : 0}
    >
      <PinIcon pin={pin} />
    </Marker>
  );
}

export function NativeMapCanvas({
  isInteractive,
  onLoaded,
  PinIcon,
  pins,
  trails,
}: MapCanvasProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const points = [...pins, ...trails.flat()];
  const region = computeMapRegion(points);
  const [fittedRegion, setFittedRegion] = useState(region);
  // Android recreates the map, with its old camera, each time that its screen is shown again.
  const [readyCount, setReadyCount] = useState(0);

  // A pin that only moves does not move the camera, unless it leaves a map that cannot be dragged.
  const isPointOutOfView =
    !isInteractive && points.some((point) => !isInRegion(point, fittedRegion));
  const pinSetKey = JSON.stringify([pins.map(({ id }) => id).sort(), trails.length]);
  const fitRegion = useEffectEvent(() => {
    setFittedRegion(region);
    mapRef.current?.animateToRegion(region);
  });
  useEffect(() => {
    if (readyCount > 0) {
      fitRegion();
    }
  }, [isPointOutOfView, pinSetKey, readyCount]);

  return (
    <MapView
      customMapStyle={DARK_STYLE}
      initialRegion={fittedRegion}
      loadingBackgroundColor={MAP_COLORS.land}
      loadingEnabled
      moveOnMarkerPress={false}
      onMapLoaded={() => onLoaded()}
      onMapReady={() => setReadyCount((count) => count + 1)}
      pitchEnabled={false}
      provider={PROVIDER_GOOGLE}
      ref={mapRef}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      style={styles.map}
      toolbarEnabled={false}
      userInterfaceStyle="dark"
      zoomEnabled={isInteractive}
    >
      {trails.map((trail, index) => (
        <Polyline
          coordinates={trail.map(toLatLng)}
          key={index}
          strokeColor={colors.accentText}
          strokeWidth={3}
        />
      ))}
      {pins.map((pin) => (
        <PinMarker
          // A marker is a bitmap of its view, so a changed appearance needs a new marker.
          key={[pin.id, pin.color, pin.hasHalo, pin.initials].join('/')}
          pin={pin}
          PinIcon={PinIcon}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  // On iOS the library reads the loading color from here, and not from loadingBackgroundColor.
  map: { backgroundColor: MAP_COLORS.land, inset: 0, position: 'absolute' },
});
