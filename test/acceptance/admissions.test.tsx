import { screen } from '@testing-library/react-native';
import { issueQrPayload } from '@/test/fixtures/accounts';
import { launchScanEntry } from '@/test/support/admissionScreens';
import { scanCode } from '@/test/support/interactions';

const GREEN = { backgroundColor: '#047857' };
const RED = { backgroundColor: '#B91C1C' };

test('check 7: the first scan is green and the second is red with "already admitted"', async () => {
  const { campus, student, phone } = await launchScanEntry();
  const qrPayload = await issueQrPayload(campus, student);

  await scanCode(phone, qrPayload);
  await screen.findByText('Admitted');
  expect(screen.getByTestId('verdict')).toHaveStyle(GREEN);
  expect(screen.getByText('Lerato Mokoena')).toBeOnTheScreen();

  await scanCode(phone, qrPayload);
  await screen.findByText('Already admitted');
  expect(screen.getByTestId('verdict')).toHaveStyle(RED);
  expect(screen.getByText(/^At 18:0\d, Protea House$/)).toBeOnTheScreen();
});

test('check 8: a code older than 30 s is red with "expired code"', async () => {
  const { campus, student, phone } = await launchScanEntry();
  const qrPayload = await issueQrPayload(campus, student);
  campus.advanceClock(31_000);

  await scanCode(phone, qrPayload);

  expect(await screen.findByText('Expired code')).toBeOnTheScreen();
  expect(screen.getByTestId('verdict')).toHaveStyle(RED);
});
