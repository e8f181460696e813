import type { MapCanvasProps } from '@/adapters/map';

export function NativeMapCanvas(_props: MapCanvasProps): null {
  return null;
}
