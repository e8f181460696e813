import type { ReactElement } from 'react';

import { TabScreen } from '@/components/templates/TabScreen';

export function HistoryTab(): ReactElement {
  return <TabScreen title="History">{null}</TabScreen>;
}
