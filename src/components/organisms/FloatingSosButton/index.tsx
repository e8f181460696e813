import type { ReactElement } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { RoundSosButton } from '@/components/molecules/RoundSosButton';

/** Ripples each time that its tab is opened. */
export function FloatingSosButton(): ReactElement {
  return <RoundSosButton hasRipples={useIsFocused()} />;
}
