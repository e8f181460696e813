import type { ReactElement } from 'react';
import type { MapCanvasProps, MapPoint } from '@/adapters/map';

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Polyline, Rect } from 'react-native-svg';

import { MAP_COLORS } from '@/adapters/map';
import { colors } from '@/assets/theme';
import { computeLongitudeScale } from '@/utils/distances';
import { computeMapRegion } from '@/utils/mapRegion';

const PIN_BOX_SIZE = 60;
const TILE_HEIGHT = 196;
const BUILDINGS = [
  { height: 48, width: 72, x: 18, y: 14 },
  { height: 38, width: 100, x: 116, y: 14 },
  { height: 66, width: 66, x: 18, y: 90 },
  { height: 52, width: 56, x: 116, y: 86 },
  { height: 60, width: 56, x: 186, y: 80 },
  { height: 34, width: 110, x: 116, y: 168 },
];

function Backdrop({ height, width }: { height: number; width: number }): ReactElement {
  const tileTops = Array.from(
    { length: Math.ceil(height / TILE_HEIGHT) },
    (_, row) => row * TILE_HEIGHT,
  );
  const shoreX = width * 0.75;
  return (
    <Svg height="100%" width="100%">
      <Rect fill={MAP_COLORS.land} height={height} width={width} />
      {tileTops.map((top) => (
        <G key={top} transform={`translate(0 ${top})`}>
          {BUILDINGS.map((building) => (
            <Rect
              key={`${building.x},${building.y}`}
              {...building}
              fill={MAP_COLORS.building}
              rx={6}
            />
          ))}
          <Path
            d={`M0 76L${width} 64M103 0V${TILE_HEIGHT}M103 156H${width}`}
            fill="none"
            stroke={MAP_COLORS.road}
            strokeWidth={7}
          />
        </G>
      ))}
      <Path
        d={`M${shoreX} 0C${shoreX} ${height * 0.4} ${shoreX + 40} ${height * 0.6} ${shoreX + 40} ${height}H${width}V0Z`}
        fill={MAP_COLORS.water}
      />
    </Svg>
  );
}

/** Draws the pins and trails to scale over a fixed backdrop, which shows no real streets. */
export function SchematicMap({ onLoaded, PinIcon, pins, trails }: MapCanvasProps): ReactElement {
  const [{ height, width }, setSize] = useState({ height: 196, width: 350 });
  useEffect(onLoaded, [onLoaded]);

  const region = computeMapRegion([...pins, ...trails.flat()]);
  const longitudeScale = computeLongitudeScale(region.latitude);
  const pixelsPerDegree = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * longitudeScale),
  );
  const projectPoint = ({ lat, lng }: MapPoint): { left: number; top: number } => ({
    left: width / 2 + (lng - region.longitude) * longitudeScale * pixelsPerDegree,
    top: height / 2 - (lat - region.latitude) * pixelsPerDegree,
  });

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={StyleSheet.absoluteFill}>
      <Backdrop height={height} width={width} />
      <Svg height="100%" style={StyleSheet.absoluteFill} width="100%">
        {trails.map((trail, index) => (
          <Polyline
            fill="none"
            key={index}
            points={trail
              .map(projectPoint)
              .map(({ left, top }) => `${left},${top}`)
              .join(' ')}
            stroke={colors.accentText}
            strokeLinejoin="round"
            strokeWidth={3}
          />
        ))}
      </Svg>
      {pins.map((pin) => (
        <View
          accessible
          aria-label={pin.label}
          key={pin.id}
          role="img"
          style={[styles.pinBox, projectPoint(pin)]}
        >
          <PinIcon pin={pin} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pinBox: {
    alignItems: 'center',
    height: PIN_BOX_SIZE,
    justifyContent: 'center',
    marginLeft: -PIN_BOX_SIZE / 2,
    marginTop: -PIN_BOX_SIZE / 2,
    position: 'absolute',
    width: PIN_BOX_SIZE,
  },
});
