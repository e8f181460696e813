import type { ReactElement } from 'react';

export function SosOverlay(): null | ReactElement {
  return null;
}
