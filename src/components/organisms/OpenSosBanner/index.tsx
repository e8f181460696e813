import type { ReactElement } from 'react';

export function OpenSosBanner(): null | ReactElement {
  return null;
}
