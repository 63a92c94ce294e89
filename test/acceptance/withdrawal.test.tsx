import { screen, waitFor } from '@testing-library/react-native';
import { createAdmin } from '../fixtures/accounts';
import { createCampus } from '../fixtures/campus';
import { createMerchantWithBankAccount, requestWithdrawal } from '../fixtures/withdrawals';
import { pressButton, pressElement, typeAmount, typeInto } from '../support/interactions';
import { launchApp } from '../support/launchApp';

function expectBalance(phone, expectedText) {
  return waitFor(() =>
    expect(phone.screen.getByTestId('balance-card')).toHaveTextContent(expectedText, {
      exact: false,
    }),
  );
}

test('check 11: withdrawing R150 of R200 leaves R50 and a processing withdrawal', async () => {
  const campus = await createCampus();
  const phone = await launchApp(campus, { account: await createMerchantWithBankAccount(campus) });

  await pressButton('Withdraw');
  await typeAmount('150');
  await pressButton('Withdraw R150.00');
  await pressButton('Confirm withdrawal');

  expect(await screen.findByText('Processing')).toBeOnTheScreen();
  await pressButton('Done');
  await expectBalance(phone, 'R50.00');
});

test('check 11: marking the withdrawal failed returns the balance to R200', async () => {
  const campus = await createCampus();
  const merchant = await createMerchantWithBankAccount(campus);
  await requestWithdrawal(campus, merchant, 15_000);
  const merchantPhone = await launchApp(campus, { account: merchant });
  await expectBalance(merchantPhone, 'R50.00');
  await launchApp(campus, { account: await createAdmin(campus) });

  await pressButton(/^Payouts/);
  await pressButton('Create batch · R150.00');
  await pressButton('Create batch');
  await pressButton(/^Kota Corner/);
  await pressElement('radio', 'Failed');
  await typeInto('Reason', 'Account closed');
  await pressButton('Mark as failed');

  await expectBalance(merchantPhone, 'R200.00');
});
