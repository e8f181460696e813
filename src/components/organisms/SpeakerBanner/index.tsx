import type { ReactElement } from 'react';

export function SpeakerBanner(): null | ReactElement {
  return null;
}
