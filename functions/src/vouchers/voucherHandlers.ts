import { cancelVoucherByCard, issueVoucherByCard, previewCardVoucher } from './cardVouchers';
import { cancelVoucher, requestVoucher } from './studentVouchers';

export const voucherHandlers = {
  requestVoucher,
  cancelVoucher,
  previewCardVoucher,
  issueVoucherByCard,
  cancelVoucherByCard,
};
