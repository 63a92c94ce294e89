import { act, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { launchStudent, synchroniseClock } from '@/test/support/admissionScreens';
import { pressButton } from '@/test/support/interactions';

async function launchEntryQr() {
  const launch = await launchStudent();
  await pressButton('Show entry code');
  await screen.findByLabelText('Your entry code');
  return launch;
}

function getQrPayload() {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

function advanceDeviceClock(durationMs) {
  const getNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getNow() + durationMs);
}

afterEach(() => jest.restoreAllMocks());

test('the displayed code admits the student', async () => {
  const { campus, scanner } = await launchEntryQr();
  const request = { qrPayload: getQrPayload(), meal: 'breakfast', residenceId: 'protea-house' };

  const response = await campus.call(scanner, 'admitStudent', request);

  expect(response.fullName).toBe('Lerato Mokoena');
});

test('the next token is issued before the displayed one expires', async () => {
  const { campus, phone } = await launchEntryQr();
  const firstPayload = getQrPayload();
  const [firstToken] = (await campus.db.qrTokens.get()).docs;

  campus.clock.setNow(firstToken.data().expiresAt - 5000);
  await synchroniseClock(phone);

  await waitFor(() => expect(getQrPayload()).not.toBe(firstPayload));
  expect(phone.getCallCount('issueQrToken')).toBe(2);
});

test.each([
  ['the screen closes', () => pressButton('Close')],
  ['the app moves to the background', (device) => act(async () => device.moveToBackground())],
])('full brightness and keep-awake last until %s', async (_case, leaveScreen) => {
  const { device } = (await launchEntryQr()).phone;
  expect([device.isBrightnessMaximised(), device.isKeptAwake()]).toEqual([true, true]);

  await leaveScreen(device);

  expect([device.isBrightnessMaximised(), device.isKeptAwake()]).toEqual([false, false]);
});

test('no token is requested in the background', async () => {
  const { phone } = await launchEntryQr();
  await act(async () => phone.device.moveToBackground());
  const callSpy = jest.spyOn(phone.services.callables, 'call');

  advanceDeviceClock(31_000);

  expect(await screen.findByText('Getting your code…')).toBeOnTheScreen();
  expect(callSpy).not.toHaveBeenCalled();
});

test('a cold start with no network shows the saved code and says that it will expire', async () => {
  const { phone } = await launchEntryQr();
  const savedPayload = getQrPayload();
  phone.goOffline();
  await phone.restart();

  await pressButton('Show entry code');

  expect(await screen.findByText(/^This code will expire in \d+ s$/)).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline · last updated 07:\d\d$/)).toBeOnTheScreen();
  expect(getQrPayload()).toBe(savedPayload);
});

test('a code that expired offline is replaced on reconnect', async () => {
  const { phone } = await launchEntryQr();
  const expiredPayload = getQrPayload();
  phone.goOffline();
  advanceDeviceClock(31_000);
  await screen.findByText('This code has expired');

  phone.goOnline();

  await waitFor(() => expect(getQrPayload()).not.toBe(expiredPayload));
  expect(screen.getByText(/^New code in \d+ s$/)).toBeOnTheScreen();
});
