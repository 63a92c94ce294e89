import type { Payment } from '@skaftin/domain/payments';
import { Stack } from '../../navigation/stack';
import { ChargeAmountScreen } from './charge-amount-screen';
import { ChargeScanScreen } from './charge-scan-screen';
import { ChargeStatusScreen } from './charge-status-screen';

export type ChargeParamList = {
  Charge: undefined;
  ChargeScan: { amountCents: number };
  ChargeStatus: { charge: Payment };
};

export const chargeRoutes = (
  <Stack.Group>
    <Stack.Screen name="Charge" component={ChargeAmountScreen} />
    <Stack.Screen name="ChargeScan" component={ChargeScanScreen} />
    <Stack.Screen name="ChargeStatus" component={ChargeStatusScreen} />
  </Stack.Group>
);
