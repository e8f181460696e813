import type { MapCanvasProps } from '@/adapters/map';

export function SchematicMap(_props: MapCanvasProps): null {
  return null;
}
