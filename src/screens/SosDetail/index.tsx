import type { ReactElement } from 'react';

export function SosDetailScreen(): null | ReactElement {
  return null;
}
