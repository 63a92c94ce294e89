import type { VoucherRefusalCode } from '@skaftin/domain/callables/vouchers';
import type { RefusalMessages } from './refusalMessage';

export const voucherMessages: RefusalMessages<VoucherRefusalCode> = {
  campus_closed: 'Dining is closed today, so there are no lunch vouchers.',
  not_eligible: "This dining plan doesn't include a lunch voucher today.",
  cutoff_passed: "Today's cut-off has passed.",
  already_issued: "Today's lunch voucher has already been issued.",
  lunch_already_admitted: "Today's lunch was eaten in a dining hall, so there's no voucher.",
  no_active_voucher: "There's no lunch voucher to cancel today.",
  partly_spent: "Some of this voucher has been spent, so it can't be cancelled.",
};
