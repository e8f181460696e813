import type { ReactElement } from 'react';

export function LargeSosButton(): null | ReactElement {
  return null;
}
