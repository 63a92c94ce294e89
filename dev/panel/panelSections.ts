import { formatMerchantPayload } from '@skaftin/domain/qrPayload';

import type { IconName } from '@/src/components/ui/Icon';

import {
  ADMIN,
  MERCHANTS,
  PANEL_STUDENTS,
  PENDING_MERCHANT,
  SCANNER,
  STUDENTS,
  UNREGISTERED_STUDENTS,
} from '../testLogins';
import type { PanelCommands } from './panelCommands';

export interface PanelAction {
  label: string;
  icon?: IconName;
  run(commands: PanelCommands): Promise<unknown>;
}

export interface PanelSectionContent {
  title: string;
  actions: PanelAction[];
}

function createLoginAction(
  label: string,
  icon: IconName,
  { email }: { email: string },
): PanelAction {
  return { label, icon, run: (commands) => commands.switchLogin(email) };
}

/** Offered only while a camera preview is on screen. */
export const SCAN_SECTIONS: PanelSectionContent[] = [
  {
    title: 'Scan an entry code',
    actions: [
      ...PANEL_STUDENTS.map(({ id, fullName }): PanelAction => ({
        label: fullName,
        run: (commands) => commands.scanEntryCode(id),
      })),
      { label: 'Newest student', run: (commands) => commands.scanEntryCode(null) },
    ],
  },
  {
    title: 'Scan a student card',
    actions: [...PANEL_STUDENTS, UNREGISTERED_STUDENTS.sipho].map(({ cardCode, fullName }) => ({
      label: fullName,
      run: (commands) => commands.scanText(cardCode),
    })),
  },
  {
    title: 'Scan a shop code',
    actions: Object.values(MERCHANTS).map(({ id, shopName }) => ({
      label: shopName,
      run: (commands) => commands.scanText(formatMerchantPayload(id)),
    })),
  },
];

export const GENERAL_SECTIONS: PanelSectionContent[] = [
  {
    title: 'Sign in as',
    actions: [
      createLoginAction('Student', 'school-outline', STUDENTS.lerato),
      createLoginAction('Scanner', 'scan-outline', SCANNER),
      createLoginAction('Admin', 'shield-checkmark-outline', ADMIN),
      createLoginAction('Merchant', 'storefront-outline', MERCHANTS.kotaCorner),
      createLoginAction('Pending shop', 'hourglass-outline', PENDING_MERCHANT),
      { label: 'Nobody', icon: 'log-out-outline', run: (commands) => commands.signOut() },
    ],
  },
  {
    title: 'Move the clock forward to',
    actions: [
      { label: 'Next minute', run: (commands) => commands.advanceClock('nextMinute') },
      { label: 'Cut-off', run: (commands) => commands.advanceClock('cutoff') },
      { label: 'Lunch', run: (commands) => commands.advanceClock('lunch') },
      { label: 'Dinner', run: (commands) => commands.advanceClock('dinner') },
      { label: 'Breakfast', run: (commands) => commands.advanceClock('breakfast') },
    ],
  },
  {
    title: 'The other side of a charge',
    actions: [
      { label: 'A shop charges me', run: (commands) => commands.startCharge() },
      { label: 'Student approves', run: (commands) => commands.approveCharge() },
    ],
  },
  {
    title: 'Open the latest email',
    actions: [
      { label: 'Verification link', run: (commands) => commands.openEmailLink('VERIFY_EMAIL') },
      { label: 'Password reset link', run: (commands) => commands.openEmailLink('PASSWORD_RESET') },
    ],
  },
];
