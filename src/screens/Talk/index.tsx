import type { ReactElement } from 'react';

import { TabScreen } from '@/components/templates/TabScreen';

export function TalkTab(): ReactElement {
  return <TabScreen title="Talk">{null}</TabScreen>;
}
