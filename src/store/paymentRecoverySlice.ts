import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CallableRequest } from '@skaftin/domain/callables';
import { replaceSession } from './sessionSlice';

/** A request that is kept on the device from before it is sent until its outcome is known. */
export interface StoredPayment {
  request: CallableRequest<'createPayment'>;
  shopName: string;
}

interface PaymentRecoveryState {
  /** A payment whose screen has closed, so that it can be looked up but no longer retried. */
  storedPayment: StoredPayment | null;
  /** The student has closed the sheet before the lookup succeeded. */
  isPostponed: boolean;
}

const initialState: PaymentRecoveryState = { storedPayment: null, isPostponed: false };

export const paymentRecoverySlice = createSlice({
  name: 'paymentRecovery',
  initialState,
  reducers: {
    startRecovery: (_state, action: PayloadAction<StoredPayment>) => ({
      storedPayment: action.payload,
      isPostponed: false,
    }),
    postponeRecovery(state) {
      state.isPostponed = true;
    },
    finishRecovery: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(replaceSession, () => initialState),
});

export const { startRecovery, postponeRecovery, finishRecovery } = paymentRecoverySlice.actions;
