import { Stack } from '../../navigation/stack';
import { RosterImportScreen } from './roster-import-screen';

export type RosterParamList = { RosterImport: undefined };

export const rosterRoutes = (
  <Stack.Group>
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
  </Stack.Group>
);
