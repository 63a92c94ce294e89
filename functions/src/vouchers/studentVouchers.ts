import { defineMutation } from '../calls/defineMutation';
import {
  cancelStudentVoucher,
  getVoucherReferences,
  issueStudentVoucher,
} from './voucherOperations';

export const requestVoucher = defineMutation({
  name: 'requestVoucher',
  roles: ['student'],
  getReferences: (call) => getVoucherReferences(call, call.callerId),
  apply: (mutation, documents) => issueStudentVoucher(mutation, mutation.callerId, documents),
});

export const cancelVoucher = defineMutation({
  name: 'cancelVoucher',
  roles: ['student'],
  getReferences: (call) => getVoucherReferences(call, call.callerId),
  apply: cancelStudentVoucher,
});
