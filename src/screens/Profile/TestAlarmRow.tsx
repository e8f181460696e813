import type { ReactElement } from 'react';

export function TestAlarmRow(): null | ReactElement {
  return null;
}
