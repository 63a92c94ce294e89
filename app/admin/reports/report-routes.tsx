import { Stack } from '../../navigation/stack';
import { ReconciliationScreen } from './reconciliation-screen';
import { ReportsScreen } from './reports-screen';

export type ReportParamList = { Reports: undefined; Reconciliation: undefined };

export const reportRoutes = (
  <Stack.Group>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="Reconciliation" component={ReconciliationScreen} />
  </Stack.Group>
);
