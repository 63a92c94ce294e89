import type { CallableName } from '@skaftin/domain/callables';
import type { Handler } from './calls/handler';
import { accountHandlers } from './accounts/accountHandlers';
import { admissionHandlers } from './admissions/admissionHandlers';
import { paymentHandlers } from './payments/paymentHandlers';
import { peopleHandlers } from './people/peopleHandlers';
import { refundHandlers } from './refunds/refundHandlers';
import { reportHandlers } from './reports/reportHandlers';
import { rosterHandlers } from './roster/rosterHandlers';
import { settingsHandlers } from './settings/settingsHandlers';
import { statementHandlers } from './statements/statementHandlers';
import { voucherHandlers } from './vouchers/voucherHandlers';
import { withdrawalHandlers } from './withdrawals/withdrawalHandlers';

export const handlers: { [Name in CallableName]: Handler<Name> } = {
  ...accountHandlers,
  ...admissionHandlers,
  ...paymentHandlers,
  ...peopleHandlers,
  ...refundHandlers,
  ...reportHandlers,
  ...rosterHandlers,
  ...settingsHandlers,
  ...statementHandlers,
  ...voucherHandlers,
  ...withdrawalHandlers,
};
