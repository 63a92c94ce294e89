import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '@/src/services/services';
import { accountSlice } from './accountSlice';
import { callableApi } from './callableApi';
import { connectionSlice } from './connectionSlice';
import { paymentRecoverySlice } from './paymentRecoverySlice';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(
  sessionSlice,
  accountSlice,
  connectionSlice,
  paymentRecoverySlice,
  callableApi,
);

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(callableApi.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<ReturnType<typeof createStore>['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
