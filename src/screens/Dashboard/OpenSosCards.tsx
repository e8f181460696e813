import type { ReactElement } from 'react';

export function OpenSosCards(): null | ReactElement {
  return null;
}
