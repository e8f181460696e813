import type { ReactElement } from 'react';

export function SyncBanner(): null | ReactElement {
  return null;
}
