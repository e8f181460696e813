import type { PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '@/data/types';

import { createSlice } from '@reduxjs/toolkit';

export type TalkMember = Schemas['TalkMember'];

/** Why a transmission was refused, or ended while the button was held. */
export type TransmissionFailure =
  'audio_focus_denied' | Exclude<Schemas['TransmissionStatus'], 'active'>;

export type Transmission =
  | { failure: TransmissionFailure; status: 'failed' }
  | { startedAt: number; status: 'live' }
  | { status: 'idle' | 'requesting' };

export interface TalkState {
  connection: 'connected' | 'connecting' | 'reconnecting';
  /** Null until the server has listed them. Their presence is stale while reconnecting. */
  members: null | TalkMember[];
  /** Someone on another phone. */
  speaker: null | Schemas['TalkSpeaker'];
  transmission: Transmission;
}

const initialState: TalkState = {
  connection: 'connecting',
  members: null,
  speaker: null,
  transmission: { status: 'idle' },
};

export const talkSlice = createSlice({
  initialState,
  name: 'talk',
  reducers: {
    resetTalkState: () => initialState,
    updateTalkState(state, action: PayloadAction<Partial<TalkState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { resetTalkState, updateTalkState } = talkSlice.actions;
