import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createStudent, issueQrPayload } from '@/test/fixtures/accounts';
import {
  findTextIn,
  launchScanEntry,
  launchScanner,
  selectResidence,
} from '@/test/support/admissionScreens';
import { pressButton, pressElement, scanCode, typeInto } from '@/test/support/interactions';

const NO_CONNECTION = 'No connection, try again';

async function scanNewCode({ campus, student, phone }) {
  await scanCode(phone, await issueQrPayload(campus, student));
}

function waitForVerdictToClose() {
  return waitFor(() => expect(screen.queryAllByTestId('verdict').length).toBe(0));
}

describe('Home', () => {
  test('remembers the dining hall and defaults to the current meal', async () => {
    const { phone } = await launchScanner({ time: '12:30' });
    await selectResidence('Aloe Court');

    await phone.restart();

    expect(await screen.findByText('Aloe Court')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Lunch' })).toBeChecked();
  });

  test('says offline when the counts were last updated', async () => {
    const { phone } = await launchScanner();
    await selectResidence('Protea House');
    await screen.findByText('Breakfast 0 · Lunch 0 · Dinner 0');

    phone.goOffline();

    expect(await screen.findByText(/^Admitted today · last updated \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('scans for the selected meal', async () => {
    const launch = await launchScanner();
    await selectResidence('Protea House');
    await pressElement('radio', 'Lunch');
    await pressButton('Scan entry');

    await scanNewCode(launch);

    expect(await screen.findByText('Outside meal time')).toBeOnTheScreen();
    expect(screen.getByText("Lunch isn't being served now.")).toBeOnTheScreen();
  });
});

test('Scan entry keeps the display awake', async () => {
  const { phone } = await launchScanEntry();

  await waitFor(() => expect(phone.device.isKeptAwake()).toBe(true));
});

describe('a verdict', () => {
  test('is announced, with a sound and a haptic', async () => {
    const launch = await launchScanEntry();
    const { device } = launch.phone;

    await scanNewCode(launch);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Admitted. Lerato Mokoena. Protea House · Full board',
      ),
    );
    expect(device.playedSounds).toEqual(['admitted']);
    expect(device.playedHaptics).toEqual(['success']);
  });

  test('has no sound while muted', async () => {
    const { phone } = await launchScanEntry();
    await pressButton('Mute sounds');

    await scanCode(phone, 'https://example.com/menu');

    expect(await screen.findByText('Unknown code')).toBeOnTheScreen();
    expect(phone.device.playedSounds).toEqual([]);
    expect(phone.device.playedHaptics).toEqual(['error']);
  });

  test('updates the counts with one call, however long the code is held', async () => {
    const launch = await launchScanEntry();
    const { phone } = launch;
    await scanNewCode(launch);
    await findTextIn('verdict', 'Dinner · 1 admitted');
    await waitForVerdictToClose();

    await act(async () => phone.device.repeatScan());
    await pressButton('Close');

    expect(await screen.findByText('Breakfast 0 · Lunch 0 · Dinner 1')).toBeOnTheScreen();
    expect(phone.getCallCount('admitStudent')).toBe(1);
    expect(phone.getCallCount('getAdmissionCounts')).toBe(1);
  });
});

describe('after a lost response', () => {
  async function launchWithLostResponse() {
    const launch = await launchScanEntry();
    launch.phone.dropNextResponse('admitStudent');
    await scanNewCode(launch);
    await findTextIn('verdict', NO_CONNECTION);
    return launch;
  }

  test('the screen is neutral, and Retry is green with one admission', async () => {
    const { campus, scanner } = await launchWithLostResponse();
    expect(screen.getByTestId('verdict')).toHaveStyle({ backgroundColor: '#334155' });

    await pressButton('Retry');

    expect(await screen.findByText('Admitted')).toBeOnTheScreen();
    const counts = await campus.call(scanner, 'getAdmissionCounts', {
      residenceId: 'protea-house',
    });
    expect(counts.dinner).toBe(1);
  });

  test("the student's next code is green, and the one after it is red", async () => {
    const launch = await launchWithLostResponse();

    await scanNewCode(launch);
    await screen.findByText('Admitted');
    await scanNewCode(launch);

    expect(await screen.findByText('Already admitted')).toBeOnTheScreen();
    expect(launch.phone.device.playedSounds).toEqual(['admitted', 'refused']);
  });

  test("the student's next code is green after another student and a restart", async () => {
    const launch = await launchWithLostResponse();
    await scanNewCode({
      ...launch,
      student: await createStudent(launch.campus, { name: 'Aisha Patel' }),
    });
    await screen.findByText('Aisha Patel');
    await launch.phone.restart();
    await pressButton('Scan entry');

    await scanNewCode(launch);

    expect(await screen.findByText('Admitted')).toBeOnTheScreen();
  });
});

test('a new code is green when the code of an unsent scan has expired', async () => {
  const launch = await launchScanEntry();
  launch.phone.goOffline();
  await scanNewCode(launch);
  await findTextIn('verdict', NO_CONNECTION);
  launch.campus.advanceClock(31_000);
  launch.phone.goOnline();

  await scanNewCode(launch);

  expect(await screen.findByText('Admitted')).toBeOnTheScreen();
});

describe('entry by student card', () => {
  async function launchCardEntry() {
    const launch = await launchScanEntry({ settings: { isCardAdmissionEnabled: true } });
    await pressButton('Use student card');
    return launch;
  }

  async function submitStudentNumber(studentNumber) {
    await pressButton('Type number');
    await typeInto('Student number', studentNumber);
    await pressButton('Admit student');
  }

  test('is not offered with the default settings', async () => {
    await launchScanEntry();

    expect(await screen.findByText("Scan the student's entry code")).toBeOnTheScreen();
    expect(screen.queryByText('Use student card')).toBeNull();
  });

  test('admits a scanned card, then returns to entry codes', async () => {
    const { student, phone } = await launchCardEntry();

    await scanCode(phone, student.cardCode);

    expect(await screen.findByText('Admitted')).toBeOnTheScreen();
    expect(await screen.findByText("Scan the student's entry code")).toBeOnTheScreen();
  });

  test('is green when the card is scanned again after a lost response', async () => {
    const { student, phone } = await launchCardEntry();
    phone.dropNextResponse('admitStudentByCard');
    await scanCode(phone, student.cardCode);
    await findTextIn('verdict', NO_CONNECTION);

    await scanCode(phone, student.cardCode);

    expect(await screen.findByText('Admitted')).toBeOnTheScreen();
  });

  test('admits a typed number', async () => {
    const { student } = await launchCardEntry();

    await submitStudentNumber(student.studentNumber);

    expect(await screen.findByText('Admitted')).toBeOnTheScreen();
  });

  test('keeps an unknown number beside its error', async () => {
    await launchCardEntry();

    await submitStudentNumber('NOBODY001');

    expect(await screen.findByText(/^No student has that number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('NOBODY001')).toBeOnTheScreen();
  });
});
