import { readQuery } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';

import { callHandler, type Caller } from '../functions/callHandler';
import { MERCHANTS, STUDENTS } from '../testLogins';

// Spice Route has no bank details, so that the first-time flow can be tried.
const { kotaCorner, libraryCafe } = MERCHANTS;

/** One settled batch, with a paid and a failed withdrawal. */
export async function seedSettledWithdrawals(
  dependencies: Dependencies,
  admin: Caller,
): Promise<void> {
  await callHandler(dependencies, kotaCorner, 'saveBankAccount', {
    holder: kotaCorner.fullName,
    bank: 'Capitec',
    branchCode: '470010',
    accountNumber: '1234567890',
  });
  await callHandler(dependencies, libraryCafe, 'saveBankAccount', {
    holder: libraryCafe.fullName,
    bank: 'FNB',
    branchCode: '250655',
    accountNumber: '00123454321',
  });
  const paidId = await requestWithdrawal(dependencies, kotaCorner, 25000);
  const failedId = await requestWithdrawal(dependencies, libraryCafe, 10000);

  await callHandler(dependencies, admin, 'createPayoutBatch', {});
  await callHandler(dependencies, admin, 'markWithdrawalPaid', {
    withdrawalId: paidId,
    reference: 'EFT-204817',
  });
  await callHandler(dependencies, admin, 'markWithdrawalFailed', {
    withdrawalId: failedId,
    reason: 'The bank returned the payment.',
  });
}

/** Two withdrawals that wait for the admin's next batch. */
export async function seedOpenWithdrawals(dependencies: Dependencies): Promise<void> {
  await requestWithdrawal(dependencies, kotaCorner, 30000);
  await requestWithdrawal(dependencies, libraryCafe, 20000);
}

export async function seedRefund(dependencies: Dependencies): Promise<void> {
  const [payment] = await readQuery(
    dependencies.db.payments
      .where('studentId', '==', STUDENTS.lerato.id)
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  if (!payment) throw new Error(`Expected a seeded payment by ${STUDENTS.lerato.id}, found none`);

  await callHandler(dependencies, { id: payment.merchantId }, 'refundPayment', {
    paymentId: payment.id,
    amountCents: 500,
  });
}

async function requestWithdrawal(
  dependencies: Dependencies,
  merchant: Caller,
  amountCents: number,
): Promise<string> {
  const receipt = await callHandler(dependencies, merchant, 'requestWithdrawal', { amountCents });
  return receipt.withdrawalId;
}
