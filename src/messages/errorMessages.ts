import { RefusalError, type RefusalCode, type RefusalDetails } from '@skaftin/domain/refusals';
import { ConnectionError } from '@/src/services/connectionError';
import { commonMessages, NO_CONNECTION_MESSAGE, UNEXPECTED_ERROR_MESSAGE } from './commonMessages';
import type { RefusalMessages } from './refusalMessage';
import { accountMessages } from './accountMessages';
import { admissionMessages } from './admissionMessages';
import { paymentMessages } from './paymentMessages';
import { peopleMessages } from './peopleMessages';
import { refundMessages } from './refundMessages';
import { rosterMessages } from './rosterMessages';
import { settingsMessages } from './settingsMessages';
import { statementMessages } from './statementMessages';
import { voucherMessages } from './voucherMessages';
import { withdrawalMessages } from './withdrawalMessages';

const REFUSAL_MESSAGES: RefusalMessages<RefusalCode> = {
  ...commonMessages,
  ...accountMessages,
  ...admissionMessages,
  ...paymentMessages,
  ...peopleMessages,
  ...refundMessages,
  ...rosterMessages,
  ...settingsMessages,
  ...statementMessages,
  ...voucherMessages,
  ...withdrawalMessages,
};

export function getRefusalMessage(code: RefusalCode, details: RefusalDetails = {}): string {
  // A newer server can return a code that this build does not know.
  const message = REFUSAL_MESSAGES[code] ?? UNEXPECTED_ERROR_MESSAGE;
  return typeof message === 'string' ? message : message(details);
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof RefusalError) return getRefusalMessage(error.code, error.details);
  return error instanceof ConnectionError ? NO_CONNECTION_MESSAGE : UNEXPECTED_ERROR_MESSAGE;
}
