import type { ReactElement } from 'react';
import type { LatLng, MapStyleElement } from 'react-native-maps';
import type { MapCanvasProps, MapPoint } from '@/adapters/map';

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { MAP_COLORS } from '@/adapters/map';
import { colors } from '@/assets/theme';
import { computeMapRegion, isInRegion } from '@/utils/mapRegion';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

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

export function NativeMapCanvas({
  isInteractive,
  onLoaded,
  PinIcon,
  pins,
  trails,
}: MapCanvasProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const region = computeMapRegion([...pins, ...trails.flat()]);
  const [fittedRegion, setFittedRegion] = useState(region);
  const [isReady, setIsReady] = useState(false);

  // A pin that only moves leaves the camera alone, unless it leaves a map that cannot be dragged.
  const isPinOutOfView = !isInteractive && pins.some((pin) => !isInRegion(pin, fittedRegion));
  const pinSetKey = JSON.stringify([pins.map(({ id }) => id).sort(), trails.length]);
  const fitRegion = useEffectEvent(() => {
    setFittedRegion(region);
    mapRef.current?.animateToRegion(region);
  });
  useEffect(() => {
    if (isReady) {
      fitRegion();
    }
  }, [isPinOutOfView, isReady, pinSetKey]);

  return (
    <MapView
      customMapStyle={DARK_STYLE}
      initialRegion={fittedRegion}
      loadingBackgroundColor={MAP_COLORS.land}
      loadingEnabled
      moveOnMarkerPress={false}
      onMapLoaded={() => onLoaded()}
      onMapReady={() => setIsReady(true)}
      pitchEnabled={false}
      provider={PROVIDER_GOOGLE}
      ref={mapRef}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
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
        <Marker
          anchor={CENTER_ANCHOR}
          coordinate={toLatLng(pin)}
          // Android draws a marker's view into a bitmap, so a new look needs a new marker.
          key={[pin.id, pin.color, pin.hasHalo, pin.initials].join('/')}
          title={pin.label}
          zIndex={pin.hasHalo ? 1 : 0}
        >
          <PinIcon pin={pin} />
        </Marker>
      ))}
    </MapView>
  );
}
