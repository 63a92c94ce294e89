import { screen } from '@testing-library/react-native';
import { formatEmail } from '@/src/components/accounts/formatEmail';
import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getUser } from '@/test/fixtures/registration';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { pressButton, pressTab, typeInto } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

let campus;
let student;
beforeEach(async () => {
  campus = await createCampus();
  student = await createStudent(campus, { studentNumber: 'MKNLER004', balanceCents: 1250 });
});

async function openProfile(account) {
  const phone = await launchApp(campus, { account });
  await pressTab('Profile');
  return phone;
}

async function openDeletionConfirmation(password) {
  await pressButton('Delete account');
  await typeInto('Your password', password);
  await pressButton('Delete my account');
  await screen.findByText("You'll lose the R12.50 in your wallet. This can't be undone.");
}

describe('Profile', () => {
  test("shows a student's number, email, role, residence and plan", async () => {
    await openProfile(student);

    const emailText = formatEmail(student.email);
    for (const text of ['MKNLER004', emailText, 'Student', 'Protea House', 'Full board']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('saves a trimmed display name', async () => {
    await openProfile(student);
    await pressButton('Edit name');
    await typeInto('Name', ' Lee Mokoena ');

    await pressButton('Save name');

    expect(await screen.findByText('Lee Mokoena')).toBeOnTheScreen();
    expect(await getUser(campus, student)).toMatchObject({
      displayName: 'Lee Mokoena',
      registeredName: 'Lerato Mokoena',
    });
  });

  test('saving a name offline fails and keeps the input', async () => {
    const phone = await openProfile(student);
    await pressButton('Edit name');
    await typeInto('Name', 'Lee Mokoena');
    phone.goOffline();

    await pressButton('Save name');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lee Mokoena');
  });
});

describe('Delete account', () => {
  test('ends on Welcome even when the response is lost', async () => {
    const phone = await openProfile(student);
    await openDeletionConfirmation(student.password);
    phone.dropNextResponse('deleteAccount');

    await pressButton('Delete for good');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await getBalanceCents(campus, student)).toBe(0);
  });

  test('a wrong password deletes nothing', async () => {
    const phone = await openProfile(student);
    await openDeletionConfirmation('wrong-password');

    await pressButton('Delete for good');

    expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
    expect(phone.getCallCount('deleteAccount')).toBe(0);
  });

  test('a credit during the confirmation is stated instead of forfeited', async () => {
    await openProfile(student);
    await openDeletionConfirmation(student.password);
    await campus.call(student, 'requestVoucher');

    await pressButton('Delete for good');

    expect(await screen.findByText(/^You'll lose the R57.50 in your wallet/)).toBeOnTheScreen();
    expect(await getBalanceCents(campus, student)).toBe(5750);
  });

  test('a merchant with R50.00 is told to withdraw it first', async () => {
    await openProfile(await createMerchant(campus, { balanceCents: 5000 }));

    await pressButton('Delete account');

    expect(await screen.findByText('Withdraw the R50.00 in your wallet first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
