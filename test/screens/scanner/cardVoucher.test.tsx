import { screen } from '@testing-library/react-native';
import { createRosterRow } from '@/test/fixtures/accounts';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { launchScanner } from '@/test/support/admissionScreens';
import { pressButton, scanCode, typeInto } from '@/test/support/interactions';

async function launchIssueVoucher(time = '07:48') {
  const launch = await launchScanner({ time });
  await pressButton(/^Issue voucher/);
  return launch;
}

test('issues a voucher for a scanned card, then is ready for the next student', async () => {
  const { campus, student, phone } = await launchIssueVoucher();
  await scanCode(phone, student.cardCode);

  await pressButton('Issue voucher · R45.00');

  expect(await screen.findByText("Added to Lerato Mokoena's wallet.")).toBeOnTheScreen();
  expect(await getBalanceCents(campus, student)).toBe(4500);
  await pressButton('Next student');
  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});

test('cancels a voucher for a typed student number', async () => {
  const { campus, student } = await launchScanner({ time: '07:48' });
  await campus.call(student, 'requestVoucher');
  await pressButton(/^Cancel voucher/);
  await pressButton('Type student number');
  await typeInto('Student number', student.studentNumber);
  await pressButton('Find student');

  await pressButton('Cancel voucher · R45.00');

  expect(await screen.findByText('Voucher cancelled')).toBeOnTheScreen();
  expect(await getBalanceCents(campus, student)).toBe(0);
});

test('after the cut-off, the confirmation says that the voucher cannot be cancelled', async () => {
  const { student, phone } = await launchIssueVoucher('10:01');

  await scanCode(phone, student.cardCode);

  expect(
    await screen.findByText("The 10:00 cut-off has passed, so this voucher can't be cancelled."),
  ).toBeOnTheScreen();
});

test("shows today's voucher and offers no second one", async () => {
  const { campus, student, phone } = await launchIssueVoucher();
  await campus.call(student, 'requestVoucher');

  await scanCode(phone, student.cardCode);

  expect(await screen.findByText('R45.00 left of R45.00')).toBeOnTheScreen();
  expect(screen.getByText("Today's lunch voucher has already been issued.")).toBeOnTheScreen();
  expect(screen.queryByText('Issue voucher · R45.00')).toBeNull();
});

test.each([
  ['an unknown card', '9999999999', "We don't know this card. Try the student number instead."],
  ['an unregistered student', '6007654321', "This student hasn't registered on Skaftin yet."],
])('%s has its own message', async (_case, cardCode, expectedMessage) => {
  const { campus, phone } = await launchIssueVoucher();
  await createRosterRow(campus, { cardCode: '6007654321' });

  await scanCode(phone, cardCode);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
