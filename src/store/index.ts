import type { Store } from '@reduxjs/toolkit';

import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { alertsSlice } from './alerts';
import { draftsSlice } from './drafts';
import { sessionSlice } from './session';
import { shiftSlice } from './shift';
import { sosSlice } from './sos';
import { syncSlice } from './sync';
import { talkSlice } from './talk';
import { trackingSlice } from './tracking';

const reducer = combineSlices(
  alertsSlice,
  draftsSlice,
  sessionSlice,
  shiftSlice,
  sosSlice,
  syncSlice,
  talkSlice,
  trackingSlice,
);

export type AccountState = ReturnType<typeof reducer>;
export type AccountStore = Store<AccountState>;

/** Each account has its own store, so nothing of one account can reach the next. */
export function createAccountStore(): AccountStore {
  return configureStore({ reducer });
}

/** Calls `listener` each time that the selected value changes. Returns the unsubscribe function. */
export function subscribeToState<Value>(
  store: AccountStore,
  selectValue: (state: AccountState) => Value,
  listener: (value: Value) => void,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
