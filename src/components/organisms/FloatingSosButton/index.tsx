import type { ReactElement } from 'react';

export function FloatingSosButton(): null | ReactElement {
  return null;
}
