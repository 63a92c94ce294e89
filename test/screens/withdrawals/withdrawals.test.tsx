import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakePayoutProvider } from '@/test/fakes/fakePayoutProvider';
import { createMerchant } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import {
  createMerchantWithBankAccount,
  getBankAccount,
  requestWithdrawal,
} from '@/test/fixtures/withdrawals';
import { pressButton, pressElement, typeAmount, typeInto } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

async function launchMerchant(createAccount = createMerchantWithBankAccount) {
  const campus = await createCampus();
  const merchant = await createAccount(campus);
  return { campus, merchant, phone: await launchApp(campus, { account: merchant }) };
}

async function fillBankForm(bankOption, accountNumber) {
  await pressButton('Bank');
  await pressElement('radio', bankOption);
  await typeInto('Account holder', 'Thabo Nkosi');
  await typeInto('Account number', accountNumber);
}

describe('Bank details', () => {
  async function launchEmptyForm() {
    const fixture = await launchMerchant(createMerchant);
    await pressButton('Withdraw');
    await pressButton('Add bank details');
    return fixture;
  }

  async function launchReplacementForm() {
    const fixture = await launchMerchant();
    await pressButton(/^Bank details/);
    await pressButton('Change bank details');
    await fillBankForm('Capitec', '1234564321');
    return fixture;
  }

  test('saves a number typed with spaces, keeping its leading zeros', async () => {
    const { campus, merchant } = await launchEmptyForm();
    await fillBankForm('Standard Bank', '001 234 5678');

    await pressButton('Save bank details');

    expect(await screen.findByText('•••• 5678')).toBeOnTheScreen();
    expect(screen.getByText('051001')).toBeOnTheScreen();
    const { providerBeneficiaryId } = await getBankAccount(campus, merchant);
    expect(await campus.dependencies.payoutProvider.getAccountNumber(providerBeneficiaryId)).toBe(
      '0012345678',
    );
  });

  test('saves a bank that is not listed', async () => {
    await launchEmptyForm();
    await fillBankForm('Another bank', '1234567');
    await typeInto('Bank name', 'Bidvest Bank');
    await typeInto('Branch code', '462005');

    await pressButton('Save bank details');

    expect(await screen.findByText('Bidvest Bank')).toBeOnTheScreen();
  });

  test('explains a short account number without calling the server', async () => {
    const { phone } = await launchEmptyForm();
    await fillBankForm('Absa', '123');

    await pressButton('Save bank details');

    expect(await screen.findByText('An account number has 7 to 16 digits.')).toBeOnTheScreen();
    expect(phone.getCallCount('saveBankAccount')).toBe(0);
  });

  test("the account number's return key does not save", async () => {
    const { phone } = await launchEmptyForm();
    await fillBankForm('Absa', '1234567');
    const call = jest.spyOn(phone.services.callables, 'call');

    await act(async () => fireEvent(screen.getByLabelText('Account number'), 'submitEditing'));

    expect(call).not.toHaveBeenCalledWith('saveBankAccount', expect.anything());
  });

  test('replaces the account with the right password', async () => {
    const { merchant } = await launchReplacementForm();
    await typeInto('Your Skaftin password', merchant.password);

    await pressButton('Save bank details');

    expect(await screen.findByText('•••• 4321')).toBeOnTheScreen();
  });

  test('keeps the account after a wrong password', async () => {
    const { campus, merchant } = await launchReplacementForm();
    await typeInto('Your Skaftin password', 'incorrect-password');

    await pressButton('Save bank details');

    expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
    expect(await getBankAccount(campus, merchant)).toMatchObject({ accountLast4: '7890' });
  });
});

describe('Withdraw', () => {
  test.each([
    ['49.99', 'The smallest withdrawal is R50.00.'],
    ['200.01', 'You only have R200.00 in your wallet.'],
  ])('is disabled for R%s, with the reason', async (amountText, expectedReason) => {
    await launchMerchant();
    await pressButton('Withdraw');

    await typeAmount(amountText);

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Withdraw R${amountText}` })).toBeDisabled();
  });

  test('the list shows a failure and its reason as it happens', async () => {
    const { campus, merchant } = await launchMerchant();
    const withdrawalId = await requestWithdrawal(campus, merchant, 15_000);
    await pressButton(/^Withdrawals/);
    await screen.findByText('Processing');

    await new FakePayoutProvider().markFailed(campus.dependencies, withdrawalId, 'Account closed');

    expect(await screen.findByText('Account closed')).toBeOnTheScreen();
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });
});
