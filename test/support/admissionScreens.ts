import { act, screen, waitFor, within } from '@testing-library/react-native';
import { createAdmissionParties, type AdmissionOptions } from '../fixtures/admissions';
import { pressButton, pressElement } from './interactions';
import { launchApp, type Phone } from './launchApp';

/** Opens the student's Home at 07:48. */
export async function launchStudent(options: AdmissionOptions = {}) {
  const parties = await createAdmissionParties({ time: '07:48', ...options });
  return { ...parties, phone: await launchApp(parties.campus, { account: parties.student }) };
}

/** Opens the scanner's Home at 18:04. */
export async function launchScanner(options: AdmissionOptions = {}) {
  const parties = await createAdmissionParties(options);
  return { ...parties, phone: await launchApp(parties.campus, { account: parties.scanner }) };
}

export async function selectResidence(name: string) {
  await pressButton(/^Choose your dining hall/);
  await pressElement('radio', name);
}

/** Opens Scan Entry at Protea House. */
export async function launchScanEntry(options: AdmissionOptions = {}) {
  const launch = await launchScanner(options);
  await selectResidence('Protea House');
  await findTextIn('admission-counts', '0');
  await pressButton('Scan entry');
  return launch;
}

export function findTextIn(testID: string, text: string | RegExp) {
  return waitFor(() => within(screen.getByTestId(testID)).getByText(text));
}

/** The app reads the server time on foreground, so call this after changing the campus clock. */
export function synchroniseClock({ device }: Phone) {
  return act(async () => device.moveToForeground());
}
