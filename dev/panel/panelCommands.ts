import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { Linking } from 'react-native';

import type { FirebaseClients } from '@/src/config/firebase';

import type { ClockTarget, DevRequests } from '../devCallables';
import type { DevDevice } from '../device/devDevice';
import type { EmulatorAddress } from '../emulatorAddress';
import { TEST_PASSWORD } from '../testLogins';
import { findLatestEmailLink, type EmailKind } from './emailLinks';

export type PanelCommands = ReturnType<typeof createPanelCommands>;

/** A command that cannot run rejects with a message for the panel to display. */
export function createPanelCommands(
  { auth, functions }: FirebaseClients,
  address: EmulatorAddress,
  device: DevDevice,
) {
  async function callFunction<Name extends keyof DevRequests>(
    name: Name,
    request: DevRequests[Name],
  ) {
    return (await httpsCallable<DevRequests[Name], string>(functions, name)(request)).data;
  }

  async function scanText(text: string) {
    device.simulateScan(text);
  }

  return {
    scanText,
    canScan: device.isCameraMounted,
    getClockText: () => callFunction('devGetClock', null),
    startCharge: () => callFunction('devChargeCaller', null),
    approveCharge: () => callFunction('devApproveCharge', null),
    signOut: () => signOut(auth),

    async switchLogin(email: string) {
      // Signing out first ends the previous user's listeners before the rules start denying them.
      await signOut(auth);
      await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
    },

    async advanceClock(target: ClockTarget) {
      await callFunction('devAdvanceClock', { target });
      device.simulateForeground();
    },

    async scanEntryCode(studentId: string | null) {
      await scanText(await callFunction('devIssueQrPayload', { studentId }));
    },

    async openEmailLink(kind: EmailKind) {
      const link = await findLatestEmailLink(address, kind);
      if (!link) throw new Error('No email with an unused link has been sent.');
      await Linking.openURL(link);
    },
  };
}
