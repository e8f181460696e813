import type { ReactElement } from 'react';

interface Props {
  isVisible: boolean;
  onClose: () => void;
}

export function QuickResponseSheet(_props: Props): null | ReactElement {
  return null;
}
