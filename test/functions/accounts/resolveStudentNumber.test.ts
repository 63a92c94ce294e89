import { MINUTE_MS } from '@skaftin/domain/campusTime';
import { createRosterRow, createStudent } from '../../fixtures/accounts';
import { createCampus } from '../../fixtures/campus';

const studentNumber = 'MKNLER004';

let campus;
beforeEach(async () => {
  campus = await createCampus({ isClockFrozen: true });
});

function resolveNumber(password) {
  return campus.call(null, 'resolveStudentNumber', { studentNumber, password });
}

function createClaimant({ emailVerified }) {
  campus.advanceClock(1);
  return createStudent(campus, { studentNumber, isLinked: false, emailVerified });
}

async function createUnverifiedClaimants(count) {
  for (let index = 0; index < count; index++) await createClaimant({ emailVerified: false });
}

async function failAttempts(count) {
  for (let index = 0; index < count; index++) {
    await expect(resolveNumber('wrong-password')).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  }
}

test("returns the linked account's email for its password", async () => {
  const student = await createStudent(campus, { studentNumber });

  expect(await resolveNumber(student.password)).toEqual({ email: student.email });
});

test('an unknown number and a wrong password get the same refusal', async () => {
  const unknownNumberError = await resolveNumber('wrong-password').catch((error) => error);
  await createStudent(campus, { studentNumber });

  await expect(resolveNumber('wrong-password')).rejects.toMatchObject({
    code: unknownNumberError.code,
    message: unknownNumberError.message,
  });
  expect(unknownNumberError.code).toBe('invalid_credentials');
});

test('a claimant cannot sign in with a number that is linked to another account', async () => {
  await createStudent(campus, { studentNumber });
  const claimant = await createClaimant({ emailVerified: true });

  await expect(resolveNumber(claimant.password)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('unverified claimants do not displace a verified, unlinked student', async () => {
  await createUnverifiedClaimants(3);
  const student = await createClaimant({ emailVerified: true });
  await createUnverifiedClaimants(3);

  expect(await resolveNumber(student.password)).toEqual({ email: student.email });
});

test("claimants do not displace the unverified account with the roster's email", async () => {
  const student = await createClaimant({ emailVerified: false });
  await createRosterRow(campus, { studentNumber, email: student.email });
  await createUnverifiedClaimants(3);

  expect(await resolveNumber(student.password)).toEqual({ email: student.email });
});

test('a throttled claimant does not block the owner', async () => {
  const student = await createClaimant({ emailVerified: true });
  await createClaimant({ emailVerified: true });
  campus.dependencies.verifyPassword = async (email) =>
    email === student.email ? 'accepted' : 'throttled';

  expect(await resolveNumber(student.password)).toEqual({ email: student.email });
});

test('refuses the right password until 15 minutes after the first of five failures', async () => {
  const student = await createStudent(campus, { studentNumber });
  await failAttempts(5);
  campus.advanceClock(15 * MINUTE_MS - 1);

  await expect(resolveNumber(student.password)).rejects.toMatchObject({
    code: 'too_many_attempts',
  });
});

test('accepts the right password again after 15 minutes', async () => {
  const student = await createStudent(campus, { studentNumber });
  await failAttempts(5);
  campus.advanceClock(15 * MINUTE_MS);

  expect(await resolveNumber(student.password)).toEqual({ email: student.email });
});

test('limits an unknown number in the same way', async () => {
  await failAttempts(5);

  await expect(resolveNumber('wrong-password')).rejects.toMatchObject({
    code: 'too_many_attempts',
  });
});

test('a success neither counts as a failure nor erases earlier failures', async () => {
  const student = await createStudent(campus, { studentNumber });
  await failAttempts(4);
  await resolveNumber(student.password);
  await failAttempts(1);

  await expect(resolveNumber('wrong-password')).rejects.toMatchObject({
    code: 'too_many_attempts',
  });
});
