import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** One id for the life of a form, so that saving again after a lost reply creates nothing twice. */
export function useNewRecordId(): string {
  const [id] = useState(() => generateUuid());
  return id;
}
