import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import type { Campus } from '@/test/fixtures/campus';
import { getBalanceCents } from '@/test/fixtures/storedData';

/** Adds a merchant with an empty wallet, and a student holding today's unspent R45.00 voucher. */
export async function createParties(campus: Campus) {
  const [student, merchant] = await Promise.all([createStudent(campus), createMerchant(campus)]);
  await campus.call(student, 'requestVoucher');
  return { campus, student, merchant };
}

export async function readBalances({ campus, student, merchant }) {
  return {
    studentCents: await getBalanceCents(campus, student),
    merchantCents: await getBalanceCents(campus, merchant),
  };
}
