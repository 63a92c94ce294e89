import { Stack } from '../../navigation/stack';
import { PayoutBatchScreen } from './payout-batch-screen';
import { PayoutsScreen } from './payouts-screen';

export type PayoutParamList = { Payouts: undefined; PayoutBatch: { batchId: string } };

export const payoutRoutes = (
  <Stack.Group>
    <Stack.Screen name="Payouts" component={PayoutsScreen} />
    <Stack.Screen name="PayoutBatch" component={PayoutBatchScreen} />
  </Stack.Group>
);
