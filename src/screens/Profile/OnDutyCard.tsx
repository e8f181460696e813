import type { ReactElement } from 'react';

export function OnDutyCard(): null | ReactElement {
  return null;
}
