import {
  createMerchant,
  createRosterRow,
  createScanner,
  createStudent,
} from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { postCallable } from '@/test/fixtures/httpCalls';
import {
  getStudentProfile,
  getUser,
  registerLogin,
  STUDENT_DETAILS,
} from '@/test/fixtures/registration';

let campus;

beforeEach(async () => {
  campus = await createCampus({ settings: { isCardAdmissionEnabled: true } });
});

test.each([
  ['an unknown number', () => ({ studentNumber: 'UNKNOWN001' })],
  ['a number without an account', () => createRosterRow(campus)],
  ['the number of an unlinked account', () => createStudent(campus, { isLinked: false })],
  ['the number of a linked account', () => createStudent(campus)],
])('a wrong password for %s gets the same response', async (_description, createOwner) => {
  const { studentNumber } = await createOwner();
  const data = { studentNumber, password: 'wrong-password' };

  const response = await postCallable(campus, null, 'resolveStudentNumber', data);

  expect(response).toEqual({
    status: 400,
    body: {
      error: {
        status: 'FAILED_PRECONDITION',
        message: 'studentNumber and password match no account',
        details: { code: 'invalid_credentials' },
      },
    },
  });
});

test.each([
  ['previewCardVoucher', createScanner, {}],
  ['issueVoucherByCard', createScanner, {}],
  ['admitStudentByCard', createScanner, { residenceId: 'protea-house', meal: 'breakfast' }],
  ['createCharge', createMerchant, { amountCents: 1000 }],
])('%s by student number returns no email', async (name, createCaller, fields) => {
  const { studentNumber } = await createStudent(campus);
  const student = { method: 'studentNumber', text: studentNumber };

  const response = await campus.call(await createCaller(campus), name, { ...fields, student });

  expect(JSON.stringify(response)).not.toContain('@');
});

test("registering with another student's number copies nothing from their roster row", async () => {
  const { studentNumber, email } = await createRosterRow(campus);
  const claimant = await registerLogin(campus, { ...STUDENT_DETAILS, studentNumber });

  await campus.call(claimant, 'confirmRegistration');

  expect(JSON.stringify(await getUser(campus, claimant))).not.toContain(email);
  expect(await getStudentProfile(campus, claimant)).toBeUndefined();
});
