import type { PeopleRefusalCode } from '@skaftin/domain/callables/people';
import type { RefusalMessages } from './refusalMessage';

export const peopleMessages: RefusalMessages<PeopleRefusalCode> = {
  student_number_taken: 'A student with this number is already on the roster.',
  roster_email_taken: 'Another student on the roster has this email address.',
  card_taken: 'This card belongs to another student.',
  card_blocked: 'This card was blocked or replaced earlier.',
  unknown_residence: 'That residence has been removed. Choose another.',
  unknown_dining_plan: 'That dining plan has been removed. Choose another.',
  already_linked: 'That student or account is already linked.',
  linkable_tomorrow: 'This student deleted an account today. Link the new one tomorrow.',
  account_not_linkable: 'Only a student account with a verified email address can be linked.',
  cannot_suspend_self: "You can't suspend your own account.",
  account_status_changed: "This account's status has just changed. Check it and try again.",
};
