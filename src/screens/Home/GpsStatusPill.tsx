import type { ReactElement } from 'react';

export function GpsStatusPill(): null | ReactElement {
  return null;
}
