import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedData } from './savedData';

interface SessionState {
  /** `undefined` until storage or Firebase Auth has answered, and `null` when signed out. */
  userId: string | null | undefined;
  savedData: SavedData;
}

const initialState: SessionState = { userId: undefined, savedData: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    replaceSession: (_state, action: PayloadAction<SessionState>) => action.payload,

    mergeSavedData(state, { payload }: PayloadAction<{ userId: string; savedData: SavedData }>) {
      // A response can arrive after its user has signed out.
      if (payload.userId === state.userId) Object.assign(state.savedData, payload.savedData);
    },
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectClockOffsetMs: (state) => state.savedData.clockOffsetMs?.value ?? 0,
  },
});

export const { replaceSession, mergeSavedData } = sessionSlice.actions;
export const { selectUserId, selectClockOffsetMs } = sessionSlice.selectors;
