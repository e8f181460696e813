import type { ReactElement } from 'react';

interface Props {
  /** Undefined means all sites. */
  siteId: string | undefined;
}

export function AttentionSection(_props: Props): null | ReactElement {
  return null;
}
