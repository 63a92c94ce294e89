import type { RegistrationRole } from '@skaftin/domain/callables/accounts';

import type { Dependencies } from '@/functions/src/dependencies';

import { callHandler, type Caller } from '../functions/callHandler';
import {
  MERCHANTS,
  PENDING_MERCHANT,
  PENDING_SCANNER,
  SCANNER,
  STUDENTS,
  TEST_PASSWORD,
  type TestLogin,
} from '../testLogins';

export async function seedAccounts(dependencies: Dependencies, admin: Caller): Promise<void> {
  const merchants = Object.values(MERCHANTS);

  for (const student of Object.values(STUDENTS)) {
    await registerAccount(dependencies, 'student', student);
  }
  for (const merchant of [...merchants, PENDING_MERCHANT]) {
    await registerAccount(dependencies, 'merchant', merchant);
  }
  for (const scanner of [SCANNER, PENDING_SCANNER]) {
    await registerAccount(dependencies, 'scanner', scanner);
  }
  for (const { id: userId } of [...merchants, SCANNER]) {
    await callHandler(dependencies, admin, 'activateAccount', { userId });
  }
}

async function registerAccount(
  dependencies: Dependencies,
  role: RegistrationRole,
  login: TestLogin & { studentNumber?: string; shopName?: string },
): Promise<void> {
  const { id: uid, email, fullName, studentNumber = null, shopName = null } = login;
  await dependencies.auth.createUser({ uid, email, password: TEST_PASSWORD, emailVerified: true });
  await callHandler(dependencies, login, 'registerAccount', {
    role,
    fullName,
    studentNumber,
    shopName,
  });
  await callHandler(dependencies, login, 'confirmRegistration', {});
}
