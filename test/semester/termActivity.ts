import { scheduledJobs } from '@/functions/src/scheduledJobs';
import { issueQrPayload } from '@/test/fixtures/accounts';
import { payMerchant } from '@/test/fixtures/payments';
import { BANK_DETAILS } from '@/test/fixtures/withdrawals';

/** Runs the term from 28 January to 2 March. Each voucher is worth R45.00. */
export async function runTerm(term) {
  const { campus, admin, scanner, lerato, aisha, johan, kotaCorner, libraryCafe } = term;
  const { proteaHouseId, aloeCourtId } = term;

  async function requestVouchers(students) {
    for (const student of students) await campus.call(student, 'requestVoucher');
  }

  async function admitStudents(students, residenceId, meal) {
    for (const student of students) {
      const qrPayload = await issueQrPayload(campus, student);
      await campus.call(scanner, 'admitStudent', { qrPayload, residenceId, meal });
    }
  }

  function createPayment(student, merchant, amountCents) {
    return payMerchant({ campus, student, merchant }, amountCents);
  }

  campus.setTime('08:00', '2027-01-28');
  await requestVouchers([lerato]);
  await admitStudents([lerato], proteaHouseId, 'breakfast');
  await createPayment(lerato, kotaCorner, 2500);

  campus.setTime('00:01', '2027-02-01');
  await scheduledJobs.expireBalances.run(campus.dependencies);

  campus.setTime('08:00', '2027-02-15');
  await admitStudents([lerato, aisha], proteaHouseId, 'breakfast');
  await requestVouchers([lerato, aisha, johan]);
  await campus.call(johan, 'cancelVoucher');

  campus.setTime('12:30', '2027-02-15');
  await admitStudents([johan], aloeCourtId, 'lunch');
  await createPayment(lerato, kotaCorner, 4500);
  const payment = await createPayment(aisha, kotaCorner, 4000);
  await campus.call(kotaCorner, 'refundPayment', { paymentId: payment.id, amountCents: 1000 });

  campus.setTime('18:00', '2027-02-15');
  await admitStudents([lerato, aisha, johan], proteaHouseId, 'dinner');

  campus.setTime('08:00', '2027-02-16');
  await admitStudents([aisha, johan], aloeCourtId, 'breakfast');
  await requestVouchers([lerato, aisha, johan]);
  await createPayment(lerato, kotaCorner, 4500);
  await createPayment(aisha, libraryCafe, 2250);
  await createPayment(johan, libraryCafe, 3000);

  campus.setTime('15:00', '2027-02-22');
  await campus.call(johan, 'deleteAccount', { forfeitCents: 1500 });
  await campus.call(kotaCorner, 'saveBankAccount', BANK_DETAILS);
  const { withdrawalId } = await campus.call(kotaCorner, 'requestWithdrawal', {
    amountCents: 8000,
  });
  await campus.call(admin, 'createPayoutBatch');
  await campus.call(admin, 'markWithdrawalPaid', { withdrawalId, reference: 'EFT-0001' });

  campus.setTime('15:00', '2027-02-26');
  await campus.call(kotaCorner, 'requestWithdrawal', { amountCents: 5000 });

  campus.setTime('00:01', '2027-03-01');
  await scheduledJobs.expireBalances.run(campus.dependencies);

  campus.setTime('08:00', '2027-03-01');
  await requestVouchers([lerato]);
  await admitStudents([lerato], proteaHouseId, 'breakfast');
  await createPayment(lerato, libraryCafe, 1200);

  campus.setTime('02:00', '2027-03-02');
  await scheduledJobs.reconcileWallets.run(campus.dependencies);
}
