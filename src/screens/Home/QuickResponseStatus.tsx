import type { ReactElement } from 'react';

export function QuickResponseStatus(): null | ReactElement {
  return null;
}
