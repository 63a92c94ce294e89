import { object } from 'yup';
import { cardIdentifierSchema } from '../studentIdentifier';
import type { CancelRefusalCode, IssueRefusalCode, Voucher } from '../vouchers';
import { createMutationSchema } from './contract';

export type VoucherRefusalCode = IssueRefusalCode | CancelRefusalCode;

export const voucherRequestSchemas = {
  requestVoucher: createMutationSchema({}),
  cancelVoucher: createMutationSchema({}),
  previewCardVoucher: object({ student: cardIdentifierSchema }),
  issueVoucherByCard: createMutationSchema({ student: cardIdentifierSchema }),
  cancelVoucherByCard: createMutationSchema({ student: cardIdentifierSchema }),
};

export interface CardVoucherPreview {
  fullName: string;
  studentNumber: string;
  residenceId: string;
  diningPlanName: string | null;
  voucher: Voucher | null;
  issueRefusalCode: IssueRefusalCode | null;
  cancelRefusalCode: CancelRefusalCode | null;
}

export interface VoucherResponses {
  requestVoucher: { voucher: Voucher };
  cancelVoucher: { voucher: Voucher };
  previewCardVoucher: CardVoucherPreview;
  issueVoucherByCard: { voucher: Voucher };
  cancelVoucherByCard: { voucher: Voucher };
}
