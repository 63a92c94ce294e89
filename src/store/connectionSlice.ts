import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, refreshCount: 0 },
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    incrementRefreshCount(state) {
      state.refreshCount += 1;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectRefreshCount: (state) => state.refreshCount,
  },
});

export const { setOnline, incrementRefreshCount } = connectionSlice.actions;
export const { selectIsOnline, selectRefreshCount } = connectionSlice.selectors;
