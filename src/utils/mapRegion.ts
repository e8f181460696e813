import type { MapPoint } from '@/adapters/map';

import { METERS_PER_DEGREE } from './distances';

/** One pin alone shows about this much around it. */
const MIN_SPAN_M = 150;
/** Leaves room for the pins' size. */
const SPAN_FACTOR = 1.9;
/** Moves the pins down by this fraction of their span, clear of the overlays at the top. */
const NORTH_OFFSET_FACTOR = 0.12;
/** At 360 degrees both edges are one meridian, and Google Maps shows an empty span. */
const MAX_LONGITUDE_DELTA = 359;

export interface MapRegion {
  latitude: number;
  latitudeDelta: number;
  longitude: number;
  longitudeDelta: number;
}

function computeRange(values: number[]): { center: number; span: number } {
  const sortedValues = [...values].sort((a, b) => a - b);
  const [min = 0] = sortedValues;
  const max = sortedValues.at(-1) ?? 0;
  return { center: (min + max) / 2, span: max - min };
}

/** The region that shows all of `points` with a margin. */
export function computeMapRegion(points: MapPoint[]): MapRegion {
  const lat = computeRange(points.map((point) => point.lat));
  const lng = computeRange(points.map((point) => point.lng));
  const minDelta = MIN_SPAN_M / METERS_PER_DEGREE;
  return {
    latitude: lat.center + lat.span * NORTH_OFFSET_FACTOR,
    latitudeDelta: Math.max(lat.span * SPAN_FACTOR, minDelta),
    longitude: lng.center,
    longitudeDelta: Math.min(Math.max(lng.span * SPAN_FACTOR, minDelta), MAX_LONGITUDE_DELTA),
  };
}

export function isInRegion({ lat, lng }: MapPoint, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) <= region.longitudeDelta / 2
  );
}
