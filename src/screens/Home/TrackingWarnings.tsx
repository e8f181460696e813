import type { ReactElement } from 'react';

export function TrackingWarnings(): null | ReactElement {
  return null;
}
