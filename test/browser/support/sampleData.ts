import type { Campus } from '@/test/fixtures/campus';

export const LONG_NAME = 'Nomthandazo Van der Westhuizen-Mahlalela';
export const LONG_EMAIL = 'nomthandazo.vanderwesthuizen@campus.example';

/** Frees `email` for a scenario. Scenarios run one at a time, on one shared Auth project. */
export async function reserveEmail({ dependencies: { auth } }: Campus, email: string) {
  const { users } = await auth.getUsers([{ email }]);
  for (const { uid } of users) await auth.deleteUser(uid);
  return email;
}
