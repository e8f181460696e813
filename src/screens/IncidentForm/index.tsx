import type { ReactElement } from 'react';

export function IncidentFormScreen(): null | ReactElement {
  return null;
}
