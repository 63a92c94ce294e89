import { accountRoutes } from '../account/account-routes';
import { Stack, STACK_OPTIONS } from '../navigation/stack';
import { PendingAccountsScreen } from './activation/pending-accounts-screen';
import { AdminTabs } from './admin-tabs';
import { payoutRoutes, type PayoutParamList } from './payouts/payout-routes';
import { peopleRoutes, type PeopleParamList } from './people/people-routes';
import { reportRoutes, type ReportParamList } from './reports/report-routes';
import { rosterRoutes, type RosterParamList } from './roster/roster-routes';
import { settingsRoutes, type SettingsParamList } from './settings/settings-routes';

export type AdminParamList = { PendingAccounts: undefined } & PayoutParamList &
  PeopleParamList &
  ReportParamList &
  RosterParamList &
  SettingsParamList;

export function AdminNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={AdminTabs} />
      <Stack.Screen name="PendingAccounts" component={PendingAccountsScreen} />
      {peopleRoutes}
      {rosterRoutes}
      {payoutRoutes}
      {reportRoutes}
      {settingsRoutes}
      {accountRoutes}
    </Stack.Navigator>
  );
}
