import type { Settings } from '@skaftin/domain/campus';
import type { IconName } from '../ui/Icon';

export interface Policy {
  /** The `updateSettings` field that switches the policy. */
  field: 'isCardAdmissionEnabled' | 'voucherReplacesLunch' | 'isMonthEndExpiryEnabled';
  isEnabled: (settings: Settings) => boolean;
  icon: IconName;
  title: string;
  caption: string;
  enableMessage: string;
  disableMessage: string;
  /** Whether enabling the policy takes money from students. */
  isDestructive?: boolean;
}

export const POLICIES: Policy[] = [
  {
    field: 'isCardAdmissionEnabled',
    isEnabled: (settings) => settings.isCardAdmissionEnabled,
    icon: 'card-outline',
    title: 'Entry by student card',
    caption: "A flat battery won't cost a meal",
    enableMessage:
      'Scanners will be able to admit a student by student card or typed student number. The same meal rules apply, but a card is easier to lend than an entry code.',
    disableMessage: 'Students will need the entry code on their phone to get into a dining hall.',
  },
  {
    field: 'voucherReplacesLunch',
    isEnabled: (settings) => settings.voucherReplacesLunch,
    icon: 'swap-horizontal-outline',
    title: 'Voucher replaces lunch',
    caption: 'A voucher or a hall lunch, not both',
    enableMessage:
      "A student with a lunch voucher won't be admitted to lunch, and one who had lunch in a dining hall won't get a voucher. Cancelling the voucher gives them lunch back.",
    disableMessage:
      'Students will be able to get a lunch voucher and have lunch in a dining hall on the same day.',
  },
  {
    field: 'isMonthEndExpiryEnabled',
    isEnabled: (settings) => settings.monthEndExpiryEnabledAt !== null,
    icon: 'hourglass-outline',
    title: 'Month-end expiry',
    caption: "Unspent money doesn't carry over",
    enableMessage:
      "Money left in student wallets will expire at the end of each month, starting with this one. Students see a notice in the last week. Expired money can't be returned.",
    disableMessage:
      "Money left in student wallets will carry over to the next month. Money that has already expired isn't returned.",
    isDestructive: true,
  },
];
