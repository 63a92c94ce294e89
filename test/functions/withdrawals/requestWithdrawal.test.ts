import { randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions/logger';
import { scheduledJobs } from '@/functions/src/scheduledJobs';
import { FakePayoutProvider } from '@/test/fakes/fakePayoutProvider';
import { createMerchant } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getAllDocuments, getBalanceCents, getLedgerEntries } from '@/test/fixtures/storedData';
import {
  createMerchantWithBankAccount,
  getWithdrawal,
  requestWithdrawal,
} from '@/test/fixtures/withdrawals';

beforeEach(() => {
  jest.spyOn(logger, 'warn').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

async function createFixture() {
  const provider = new FakePayoutProvider();
  const campus = await createCampus({ payoutProvider: provider });
  return { provider, campus, merchant: await createMerchantWithBankAccount(campus) };
}

test.each([
  [5000, 15_000],
  [20_000, 0],
])('withdrawing %i of 20000 cents leaves %i at once', async (amountCents, expectedBalanceCents) => {
  const { campus, merchant } = await createFixture();

  await requestWithdrawal(campus, merchant, amountCents);

  expect(await getBalanceCents(campus, merchant)).toBe(expectedBalanceCents);
});

test.each([
  [4999, 'below_minimum_withdrawal'],
  [20_001, 'insufficient_funds'],
])('refuses %i cents with %s and writes nothing', async (amountCents, code) => {
  const { campus, merchant } = await createFixture();
  const expectedDocuments = await getAllDocuments(campus);

  await expect(requestWithdrawal(campus, merchant, amountCents)).rejects.toMatchObject({ code });

  expect(await getAllDocuments(campus)).toEqual(expectedDocuments);
});

test('refuses a merchant without bank details', async () => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus, { balanceCents: 20_000 });

  await expect(requestWithdrawal(campus, merchant, 5000)).rejects.toMatchObject({
    code: 'no_bank_account',
  });
});

test.each([
  [{ status: 'processing' }, 'processing', 5000],
  [{ status: 'paid', providerRef: 'EFT-1' }, 'paid', 5000],
  [{ status: 'failed', failureReason: 'Account closed' }, 'failed', 20_000],
  ['timeout', 'requested', 5000],
])(
  'submission result %j gives status %s and balance %i',
  async (result, status, expectedBalanceCents) => {
    const { provider, campus, merchant } = await createFixture();
    provider.submissionResult = result;

    const withdrawalId = await requestWithdrawal(campus, merchant, 15_000);

    expect(await getWithdrawal(campus, withdrawalId)).toMatchObject({ status });
    expect(await getBalanceCents(campus, merchant)).toBe(expectedBalanceCents);
  },
);

test('a provider timeout is logged with the withdrawal id', async () => {
  const { provider, campus, merchant } = await createFixture();
  provider.submissionResult = 'timeout';

  const withdrawalId = await requestWithdrawal(campus, merchant, 15_000);

  expect(logger.warn).toHaveBeenCalledWith(
    `submission of withdrawalId ${withdrawalId} has no outcome`,
    expect.any(Error),
  );
});

test('a replay returns the first response without a second submission', async () => {
  const { provider, campus, merchant } = await createFixture();
  const request = { amountCents: 5000, idempotencyKey: randomUUID() };
  const expectedResponse = await campus.call(merchant, 'requestWithdrawal', request);

  const response = await campus.call(merchant, 'requestWithdrawal', request);

  expect(response).toEqual(expectedResponse);
  expect(provider.submissions).toHaveLength(1);
});

test('the job resubmits a timed-out withdrawal under its id', async () => {
  const { provider, campus, merchant } = await createFixture();
  provider.submissionResult = 'timeout';
  const withdrawalId = await requestWithdrawal(campus, merchant, 15_000);
  provider.submissionResult = { status: 'processing' };

  await scheduledJobs.resubmitWithdrawals.run(campus.dependencies);

  expect(provider.submissions).toMatchObject([{ withdrawalId }, { withdrawalId }]);
  expect(await getWithdrawal(campus, withdrawalId)).toMatchObject({ status: 'processing' });
});

test('the job reports a repeated timeout and reverses nothing', async () => {
  const { provider, campus, merchant } = await createFixture();
  provider.submissionResult = 'timeout';
  await requestWithdrawal(campus, merchant, 15_000);

  const jobRun = scheduledJobs.resubmitWithdrawals.run(campus.dependencies);

  await expect(jobRun).rejects.toThrow('1 of 1 submissions threw an error');
  expect(await getBalanceCents(campus, merchant)).toBe(5000);
});

test('a failure that is reported again writes one reversal', async () => {
  const { provider, campus, merchant } = await createFixture();
  const withdrawalId = await requestWithdrawal(campus, merchant, 15_000);
  await provider.markFailed(campus.dependencies, withdrawalId);

  await provider.markFailed(campus.dependencies, withdrawalId);

  const entries = await getLedgerEntries(campus, merchant);
  expect(entries.filter(({ refId }) => refId === withdrawalId)).toMatchObject([
    { kind: 'withdrawal_reversal', amountCents: 15_000 },
    { kind: 'withdrawal', amountCents: -15_000 },
  ]);
});

test('a failure report does not reverse a paid withdrawal', async () => {
  const { provider, campus, merchant } = await createFixture();
  const withdrawalId = await requestWithdrawal(campus, merchant, 15_000);
  await provider.markPaid(campus.dependencies, withdrawalId);

  await provider.markFailed(campus.dependencies, withdrawalId);

  expect(await getBalanceCents(campus, merchant)).toBe(5000);
});
