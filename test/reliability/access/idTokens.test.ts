import { createAdmin, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { fetchIdToken, postCallable } from '@/test/fixtures/httpCalls';

let campus;

beforeEach(async () => {
  campus = await createCampus();
});

test("a verified admin's ID token is accepted", async () => {
  const idToken = await fetchIdToken(await createAdmin(campus));

  const { body } = await postCallable(campus, idToken, 'listPendingAccounts', {});

  expect(body).toEqual({ result: { accounts: [], totalCount: 0 } });
});

// The Functions emulator does not verify tokens, so a forged one cannot be tested here.
test('a request without an ID token is refused', async () => {
  const { body } = await postCallable(campus, null, 'listPendingAccounts', {});

  expect(body.error.details).toEqual({ code: 'unauthenticated' });
});

test('an ID token without a verified email is refused', async () => {
  const idToken = await fetchIdToken(await createAdmin(campus, { emailVerified: false }));

  const { body } = await postCallable(campus, idToken, 'listPendingAccounts', {});

  expect(body.error.details).toEqual({ code: 'email_unverified' });
});

test('a role or identity in the request data grants nothing', async () => {
  const { id, identity } = await createAdmin(campus);
  const idToken = await fetchIdToken(await createStudent(campus));
  const data = { role: 'admin', callerId: id, identity };

  const { body } = await postCallable(campus, idToken, 'listPendingAccounts', data);

  expect(body.error.details).toEqual({ code: 'wrong_role' });
});
