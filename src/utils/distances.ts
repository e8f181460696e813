import type { MapPoint } from '@/adapters/map';

export const METERS_PER_DEGREE = 111_195;

/** The length of a degree of longitude, as a fraction of a degree of latitude. */
export function computeLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** An equirectangular approximation, accurate over the distances of a patrol. */
export function computeDistanceM(from: MapPoint, to: MapPoint): number {
  const eastDegrees = (to.lng - from.lng) * computeLongitudeScale(from.lat);
  return Math.hypot(to.lat - from.lat, eastDegrees) * METERS_PER_DEGREE;
}
