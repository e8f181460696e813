import type { ComponentType } from 'react';
import type { ColorName } from '@/assets/theme';

export interface MapPoint {
  lat: number;
  lng: number;
}

export interface MapPin extends MapPoint {
  color: ColorName;
  hasHalo?: boolean;
  id: string;
  /** Drawn in white inside the pin. A pin without them is a small dot. */
  initials?: string;
  /** What a screen reader says. */
  label: string;
}

export interface MapCanvasProps {
  /** False inside a scrolling screen, where a drag must scroll. */
  isInteractive: boolean;
  onLoaded: () => void;
  /** Drawn centered on each pin's position. */
  PinIcon: ComponentType<{ pin: MapPin }>;
  pins: MapPin[];
  /** Each is drawn as its own line. */
  trails: MapPoint[][];
}

/** The ground under the pins, in the app's night colors. */
export const MAP_COLORS = {
  building: '#1B2748',
  land: '#141C38',
  road: '#2A3862',
  water: '#0E2648',
} as const;
