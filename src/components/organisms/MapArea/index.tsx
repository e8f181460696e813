import type { ReactElement, ReactNode } from 'react';
import type { MapPin, MapPoint } from '@/adapters/map';

interface Props {
  children?: ReactNode;
  /** Shown when there is no pin and no trail. */
  emptyMessage: string;
  height: number;
  pins: MapPin[];
  trails?: MapPoint[][];
}

export function MapArea(_props: Props): null | ReactElement {
  return null;
}
