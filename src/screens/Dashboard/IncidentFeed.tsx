import type { ReactElement, ReactNode } from 'react';

import { ScrollBody } from '@/components/templates/ScrollBody';

interface Props {
  header: ReactNode;
  siteId: string | undefined;
}

export function IncidentFeed({ header }: Props): ReactElement {
  return <ScrollBody>{header}</ScrollBody>;
}
