import type { ReactElement } from 'react';

export function DraftsScreen(): null | ReactElement {
  return null;
}
