import type { PersonKey, PersonSummary } from '@skaftin/domain/callables/people';
import type { StudentFields } from '@skaftin/domain/roster';
import { Stack } from '../../navigation/stack';
import { AuditLogScreen } from './audit-log-screen';
import { LinkAccountScreen } from './link-account-screen';
import { PersonScreen } from './person-screen';
import { ReplaceCardScreen } from './replace-card-screen';
import { StudentFormScreen } from './student-form-screen';

export type PeopleParamList = {
  Person: PersonKey;
  StudentForm: { student: StudentFields } | undefined;
  ReplaceCard: { student: StudentFields };
  LinkAccount: { person: PersonSummary };
  AuditLog: undefined;
};

export const peopleRoutes = (
  <Stack.Group>
    <Stack.Screen name="Person" component={PersonScreen} />
    <Stack.Screen name="StudentForm" component={StudentFormScreen} />
    <Stack.Screen name="ReplaceCard" component={ReplaceCardScreen} />
    <Stack.Screen name="LinkAccount" component={LinkAccountScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
  </Stack.Group>
);
