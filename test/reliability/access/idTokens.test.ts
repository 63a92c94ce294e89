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

test.each([
  ['no', null],
  ['a malformed', 'not-a-token'],
])('a request with %s ID token is unauthenticated', async (_description, idToken) => {
  const { status } = await postCallable(campus, idToken, 'listPendingAccounts', {});

  expect(status).toBe(401);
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
