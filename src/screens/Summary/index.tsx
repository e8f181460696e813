import type { ReactElement } from 'react';

import { TabScreen } from '@/components/templates/TabScreen';

export function SummaryTab(): ReactElement {
  return <TabScreen title="Summary">{null}</TabScreen>;
}
