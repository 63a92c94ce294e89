import type { MerchantSummary } from '@skaftin/domain/callables/payments';
import { Stack } from '../../navigation/stack';
import { PayAmountScreen } from './pay-amount-screen';

export type PayParamList = { PayAmount: MerchantSummary };

export const payRoutes = (
  <Stack.Group>
    <Stack.Screen name="PayAmount" component={PayAmountScreen} />
  </Stack.Group>
);
