import { createMerchant, createScanner, issueQrPayload } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { chargeStudent, createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { getAllDocuments } from '@/test/fixtures/storedData';
import { BANK_DETAILS } from '@/test/fixtures/withdrawals';

async function findPathsWith(campus, text) {
  const documents = await getAllDocuments(campus);
  return Object.keys(documents).filter((path) => JSON.stringify(documents[path]).includes(text));
}

/** Makes each call whose stored response names Lerato. She is left with R25.00. */
async function createStudentWithActivity() {
  const settings = { isCardAdmissionEnabled: true };
  const parties = await createPaymentParties({ isClockFrozen: true, settings });
  const { campus, student, merchant } = parties;
  const startCharge = async () => ({ paymentId: (await chargeStudent(parties, 1000)).id });
  await payMerchant(parties, 1000);
  await campus.call(student, 'approvePayment', await startCharge());
  await campus.call(student, 'declinePayment', await startCharge());
  await campus.call(merchant, 'cancelCharge', await startCharge());

  const scanner = await createScanner(campus);
  const residenceId = 'protea-house';
  const qrPayload = await issueQrPayload(campus, student);
  await campus.call(scanner, 'admitStudent', { residenceId, meal: 'breakfast', qrPayload });
  campus.setTime('12:00');
  const card = { method: 'card', text: student.cardCode };
  await campus.call(scanner, 'admitStudentByCard', { residenceId, meal: 'lunch', student: card });
  return { campus, student };
}

test("a deleted student's name remains only in the university's roster", async () => {
  const { campus, student } = await createStudentWithActivity();

  await campus.call(student, 'deleteAccount', { forfeitCents: 2500 });

  expect(await findPathsWith(campus, 'Lerato')).toEqual([`roster/${student.studentNumber}`]);
});

test("a deleted merchant's last four digits remain in no document", async () => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus);
  await campus.call(merchant, 'saveBankAccount', BANK_DETAILS);

  await campus.call(merchant, 'deleteAccount', { forfeitCents: 0 });

  expect(await findPathsWith(campus, '"7890"')).toEqual([]);
});
