import type { ReactElement } from 'react';

export function DraftsCard(): null | ReactElement {
  return null;
}
