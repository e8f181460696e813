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
  pins: MapPin[];
  /** Each is drawn as its own line. */
  trails: MapPoint[][];
}
