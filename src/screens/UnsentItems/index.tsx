import type { ReactElement } from 'react';

export function UnsentItemsScreen(): null | ReactElement {
  return null;
}
