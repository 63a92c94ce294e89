import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountDetails } from '@skaftin/domain/callables/accounts';
import { replaceSession } from './sessionSlice';

interface AccountState {
  /** Details that the user has entered and that no `users` document holds. */
  registrationDraft: AccountDetails | null;
  /** Whether the last session ended with the deletion of its account. */
  wasAccountDeleted: boolean;
}

const initialState: AccountState = { registrationDraft: null, wasAccountDeleted: false };

/** State that crosses a sign-in or sign-out, each of which remounts every screen. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setRegistrationDraft(state, action: PayloadAction<AccountDetails | null>) {
      state.registrationDraft = action.payload;
    },
    markAccountDeleted(state) {
      state.wasAccountDeleted = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(replaceSession, (state, { payload }) => {
      if (payload.userId) state.wasAccountDeleted = false;
    }),
  selectors: {
    selectRegistrationDraft: (state) => state.registrationDraft,
    selectWasAccountDeleted: (state) => state.wasAccountDeleted,
  },
});

export const { setRegistrationDraft, markAccountDeleted } = accountSlice.actions;
export const { selectRegistrationDraft, selectWasAccountDeleted } = accountSlice.selectors;
