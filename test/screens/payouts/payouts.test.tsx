import { screen, waitFor } from '@testing-library/react-native';
import { createAdmin } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { createMerchantWithBankAccount, requestWithdrawal } from '@/test/fixtures/withdrawals';
import { pressButton, typeInto } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

let campus;
let admin;
let merchant;
beforeEach(async () => {
  campus = await createCampus();
  admin = await createAdmin(campus);
  merchant = await createMerchantWithBankAccount(campus, { balanceCents: 15_000 });
});

/** Returns the id of the batch's only withdrawal. */
async function createBatch() {
  const withdrawalId = await requestWithdrawal(campus, merchant, 15_000);
  await campus.call(admin, 'createPayoutBatch');
  return withdrawalId;
}

async function openBatch() {
  const phone = await launchApp(campus, { account: admin });
  await pressButton(/^Payouts/);
  await pressButton(/^Batch 1/);
  return phone;
}

test('the total includes a withdrawal requested after Home had loaded', async () => {
  await launchApp(campus, { account: admin });
  await screen.findByText('Nothing to pay');
  await requestWithdrawal(campus, merchant, 15_000);

  await pressButton(/^Payouts/);

  expect(await screen.findByText('1 withdrawal')).toBeOnTheScreen();
});

test('a retry after a lost response opens the batch that was created', async () => {
  await requestWithdrawal(campus, merchant, 15_000);
  const phone = await launchApp(campus, { account: admin });
  await pressButton(/^Payouts/);
  await pressButton('Create batch · R150.00');
  phone.dropNextResponse('createPayoutBatch');
  await pressButton('Create batch');
  await screen.findByText('Batch 1');

  await pressButton('Create batch');

  expect(await screen.findByRole('button', { name: 'Share bank file' })).toBeOnTheScreen();
});

test("shares a batch's bank file", async () => {
  await createBatch();
  const phone = await openBatch();

  await pressButton('Share bank file');

  await waitFor(() =>
    expect(phone.device.sharedFiles).toMatchObject([
      {
        name: 'skaftin-payout-batch-1.csv',
        text: expect.stringContaining('051001,00123457890,150.00'),
      },
    ]),
  );
});

test('marking the last withdrawal paid completes the batch', async () => {
  await createBatch();
  await openBatch();
  await pressButton(/^Kota Corner/);
  await typeInto('Bank reference', 'EFT-1001');

  await pressButton('Mark as paid');

  expect(await screen.findByText('This batch is done')).toBeOnTheScreen();
});

test("a deleted merchant's withdrawal shows its reference and opens no bank details", async () => {
  const withdrawalId = await createBatch();
  await campus.call(admin, 'markWithdrawalPaid', { withdrawalId, reference: 'EFT-1001' });
  await campus.call(merchant, 'deleteAccount', { forfeitCents: 0 });

  await openBatch();

  expect(await screen.findByText('EFT-1001')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /EFT-1001/ })).not.toBeOnTheScreen();
});
