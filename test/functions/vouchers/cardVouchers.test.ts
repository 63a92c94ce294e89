import {
  createRosterRow,
  createScanner,
  createStudent,
  issueQrPayload,
} from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getBalanceCents } from '@/test/fixtures/storedData';

async function createCardFixture({ campusOptions, studentOptions } = {}) {
  const campus = await createCampus({ ...campusOptions, isClockFrozen: true });
  const scanner = await createScanner(campus);
  const student = await createStudent(campus, studentOptions);
  const request = { student: { method: 'card', text: student.cardCode } };
  return { campus, scanner, student, request };
}

test('the preview shows the roster name, not the display name', async () => {
  const { campus, scanner, student, request } = await createCardFixture();
  await campus.db.users.doc(student.id).update({ displayName: 'Someone Else' });

  const preview = await campus.call(scanner, 'previewCardVoucher', request);

  expect(preview.fullName).toBe('Lerato Mokoena');
});

test('the preview of an active voucher allows cancelling only', async () => {
  const { campus, scanner, student, request } = await createCardFixture();
  await campus.call(student, 'requestVoucher');

  const preview = await campus.call(scanner, 'previewCardVoucher', request);

  expect(preview).toMatchObject({ issueRefusalCode: 'already_issued', cancelRefusalCode: null });
});

test('a scanner can issue a voucher after the cut-off', async () => {
  const { campus, scanner, request } = await createCardFixture({
    campusOptions: { time: '12:30' },
  });

  const { voucher } = await campus.call(scanner, 'issueVoucherByCard', request);

  expect(voucher).toMatchObject({ valueCents: 4500, issuedBy: 'scanner', issuerId: scanner.id });
});

test('a typed student number matches in any letter case', async () => {
  const { campus, scanner, student } = await createCardFixture({
    studentOptions: { studentNumber: 'MKNLER004' },
  });

  await campus.call(scanner, 'issueVoucherByCard', {
    student: { method: 'studentNumber', text: ' mknler004 ' },
  });

  expect(await getBalanceCents(campus, student)).toBe(4500);
});

test.each([
  ['without lunch in their plan', 'not_eligible', { diningPlanId: 'breakfast-and-dinner' }],
  ['who is suspended', 'student_inactive', { status: 'suspended' }],
])('an issue to a student %s is refused with %s', async (_description, code, studentOptions) => {
  const { campus, scanner, request } = await createCardFixture({ studentOptions });

  await expect(campus.call(scanner, 'issueVoucherByCard', request)).rejects.toMatchObject({ code });
});

test('a student who requested a voucher gets no second one by card', async () => {
  const { campus, scanner, student, request } = await createCardFixture();
  await campus.call(student, 'requestVoucher');

  await expect(campus.call(scanner, 'issueVoucherByCard', request)).rejects.toMatchObject({
    code: 'already_issued',
  });
});

test('when a voucher replaces lunch, a student who ate lunch gets no voucher', async () => {
  const { campus, scanner, student, request } = await createCardFixture({
    campusOptions: { time: '12:30', settings: { voucherReplacesLunch: true } },
  });
  const qrPayload = await issueQrPayload(campus, student);
  await campus.call(scanner, 'admitStudent', {
    qrPayload,
    residenceId: 'protea-house',
    meal: 'lunch',
  });

  await expect(campus.call(scanner, 'issueVoucherByCard', request)).rejects.toMatchObject({
    code: 'lunch_already_admitted',
  });
});

test.each([
  ['card', '9999999999', 'unknown_card'],
  ['card', 'https://example.com/a/b', 'unknown_card'],
  ['card', '6001000902', 'student_not_registered'],
  ['studentNumber', 'NOBODY001', 'unknown_student_number'],
  ['studentNumber', 'users/abc', 'unknown_student_number'],
  ['studentNumber', 'DPRAND011', 'student_not_registered'],
])('the %s %s is refused with %s', async (method, text, code) => {
  const { campus, scanner } = await createCardFixture();
  await createRosterRow(campus, { studentNumber: 'DPRAND011', cardCode: '6001000902' });

  const preview = campus.call(scanner, 'previewCardVoucher', { student: { method, text } });

  await expect(preview).rejects.toMatchObject({ code });
});

test("a scanner's cancellation debits the student", async () => {
  const { campus, scanner, student, request } = await createCardFixture();
  await campus.call(student, 'requestVoucher');

  await campus.call(scanner, 'cancelVoucherByCard', request);

  expect(await getBalanceCents(campus, student)).toBe(0);
});

test('a scanner cannot cancel at the cut-off', async () => {
  const { campus, scanner, request } = await createCardFixture({
    campusOptions: { time: '10:00' },
  });
  await campus.call(scanner, 'issueVoucherByCard', request);

  await expect(campus.call(scanner, 'cancelVoucherByCard', request)).rejects.toMatchObject({
    code: 'cutoff_passed',
  });
});
