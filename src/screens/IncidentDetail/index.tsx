import type { ReactElement } from 'react';

export function IncidentDetailScreen(): null | ReactElement {
  return null;
}
