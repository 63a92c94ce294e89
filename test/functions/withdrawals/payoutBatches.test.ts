import { readQuery } from '@/functions/src/database/readDocuments';
import { createAdmin } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getAllDocuments, getBalanceCents } from '@/test/fixtures/storedData';
import {
  BANK_DETAILS,
  createMerchantWithBankAccount,
  getCsvLines,
  getWithdrawal,
  requestWithdrawal,
} from '@/test/fixtures/withdrawals';

/** Creates batch 1 with withdrawals of R60.00 and R70.00, which leave the merchant R70.00. */
async function createBatchFixture(merchantOptions = {}) {
  const campus = await createCampus();
  const admin = await createAdmin(campus);
  const merchant = await createMerchantWithBankAccount(campus, merchantOptions);
  const firstId = await requestWithdrawal(campus, merchant, 6000);
  const secondId = await requestWithdrawal(campus, merchant, 7000);
  const { batch } = await campus.call(admin, 'createPayoutBatch');
  return {
    campus,
    admin,
    merchant,
    firstId,
    secondId,
    batchId: batch.id,
    markPaid: (withdrawalId) =>
      campus.call(admin, 'markWithdrawalPaid', { withdrawalId, reference: 'EFT-1001' }),
    markFailed: (withdrawalId) =>
      campus.call(admin, 'markWithdrawalFailed', { withdrawalId, reason: 'Account closed' }),
    exportLines: async () =>
      getCsvLines((await campus.call(admin, 'exportPayoutBatch', { batchId: batch.id })).csv),
  };
}

describe('creating a batch', () => {
  test('takes only the withdrawals that are in no batch', async () => {
    const { campus, admin, merchant } = await createBatchFixture();
    await requestWithdrawal(campus, merchant, 5000);

    const { batch } = await campus.call(admin, 'createPayoutBatch');

    expect(batch).toMatchObject({ sequenceNumber: 2, withdrawalCount: 1, totalCents: 5000 });
  });

  test('is refused when every withdrawal has a batch', async () => {
    const { campus, admin } = await createBatchFixture();

    await expect(campus.call(admin, 'createPayoutBatch')).rejects.toMatchObject({
      code: 'nothing_to_batch',
    });
  });

  test('succeeds for one of two concurrent admins', async () => {
    const { campus, admin, merchant } = await createBatchFixture();
    const admins = [admin, await createAdmin(campus)];
    await requestWithdrawal(campus, merchant, 5000);

    const results = await Promise.allSettled(
      admins.map((caller) => campus.call(caller, 'createPayoutBatch')),
    );

    expect(results.map(({ status, reason }) => reason?.code ?? status).sort()).toEqual([
      'fulfilled',
      'nothing_to_batch',
    ]);
  });
});

describe('exporting a batch', () => {
  test('lists only processing rows, with their leading zeros', async () => {
    const { firstId, secondId, markPaid, exportLines } = await createBatchFixture();
    await markPaid(firstId);

    expect(await exportLines()).toEqual([
      'Shop,Account holder,Bank,Branch code,Account number,Amount,Withdrawal ID',
      `Kota Corner,Thabo Nkosi,Standard Bank,051001,00123457890,70.00,${secondId}`,
    ]);
  });

  test('uses the beneficiary from the time of the request', async () => {
    const { campus, merchant, exportLines } = await createBatchFixture();
    await campus.call(merchant, 'saveBankAccount', { ...BANK_DETAILS, accountNumber: '7654321' });

    expect((await exportLines())[1]).toContain(',00123457890,');
  });

  test('keeps a shop name that starts a formula as text', async () => {
    const { exportLines } = await createBatchFixture({ shopName: '=SUM(A1)' });

    expect((await exportLines())[1]).toMatch(/^"'=SUM\(A1\)",/);
  });

  test('stores no full account number', async () => {
    const { campus, exportLines } = await createBatchFixture();

    await exportLines();

    expect(JSON.stringify(await getAllDocuments(campus))).not.toContain('123457890');
  });

  test('again gives the same rows, without a newer withdrawal', async () => {
    const { campus, merchant, exportLines } = await createBatchFixture();
    const expectedLines = await exportLines();
    await requestWithdrawal(campus, merchant, 5000);

    expect(await exportLines()).toEqual(expectedLines);
  });

  test('is refused once nothing is left to pay', async () => {
    const { firstId, secondId, markPaid, markFailed, exportLines } = await createBatchFixture();
    await markPaid(firstId);
    await markFailed(secondId);

    await expect(exportLines()).rejects.toMatchObject({ code: 'batch_settled' });
  });
});

describe('marking a withdrawal', () => {
  test('as paid stores the reference and leaves the balance', async () => {
    const { campus, merchant, firstId, markPaid } = await createBatchFixture();

    await markPaid(firstId);

    expect(await getWithdrawal(campus, firstId)).toMatchObject({
      status: 'paid',
      providerRef: 'EFT-1001',
    });
    expect(await getBalanceCents(campus, merchant)).toBe(7000);
  });

  test('as failed stores the reason and returns the amount', async () => {
    const { campus, merchant, firstId, markFailed } = await createBatchFixture();

    await markFailed(firstId);

    expect(await getWithdrawal(campus, firstId)).toMatchObject({
      status: 'failed',
      failureReason: 'Account closed',
    });
    expect(await getBalanceCents(campus, merchant)).toBe(13_000);
  });

  test("reduces its batch's processing count", async () => {
    const { campus, admin, batchId, firstId, markFailed } = await createBatchFixture();

    await markFailed(firstId);

    const { batch } = await campus.call(admin, 'getPayoutBatch', { batchId });
    expect(batch).toMatchObject({ withdrawalCount: 2, processingCount: 1 });
  });

  test('is refused once it is settled', async () => {
    const { firstId, markPaid, markFailed } = await createBatchFixture();
    await markPaid(firstId);

    await expect(markFailed(firstId)).rejects.toMatchObject({ code: 'withdrawal_settled' });
  });

  test('is refused before it has a batch', async () => {
    const { campus, merchant, markPaid } = await createBatchFixture();
    const withdrawalId = await requestWithdrawal(campus, merchant, 5000);

    await expect(markPaid(withdrawalId)).rejects.toMatchObject({ code: 'withdrawal_not_batched' });
  });
});

test('the summary totals unpaid withdrawals inside and outside batches', async () => {
  const { campus, admin, merchant, firstId, markPaid } = await createBatchFixture();
  await markPaid(firstId);
  await requestWithdrawal(campus, merchant, 5000);

  expect(await campus.call(admin, 'getPayoutSummary')).toEqual({
    withdrawalCount: 2,
    totalCents: 12_000,
  });
});

test('the second page of 21 batches holds the oldest', async () => {
  const { campus, admin, merchant } = await createBatchFixture({ balanceCents: 200_000 });
  for (let index = 0; index < 20; index += 1) {
    await requestWithdrawal(campus, merchant, 5000);
    await campus.call(admin, 'createPayoutBatch');
  }
  const { nextCursor } = await campus.call(admin, 'listPayoutBatches', { cursor: null });

  const page = await campus.call(admin, 'listPayoutBatches', { cursor: nextCursor });

  expect(page).toMatchObject({ items: [{ sequenceNumber: 1 }], nextCursor: null });
});

test('each admin action is audited', async () => {
  const { campus, firstId, secondId, markPaid, markFailed, exportLines } =
    await createBatchFixture();
  await exportLines();
  await markPaid(firstId);
  await markFailed(secondId);

  const events = await readQuery(campus.db.auditEvents.orderBy('createdAt'));

  expect(events.map(({ summary }) => summary)).toEqual([
    'Created payout batch 1 for R130.00',
    'Exported payout batch 1',
    'Marked a withdrawal of R60.00 as paid',
    'Marked a withdrawal of R70.00 as failed',
  ]);
});
