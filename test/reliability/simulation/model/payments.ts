import { checkRefusals } from './refusal';
import { getBalanceCents, postEntry, type Model, type Payment } from './state';
import { findVoucher, identifyStudent } from './students';

const CHARGE_TTL_MS = 120_000;

export const paymentRules = {
  createPayment,
  createCharge,
  approvePayment,
  declinePayment: (model, request) => endCharge(model, request, 'declined'),
  cancelCharge: (model, request) => endCharge(model, request, 'cancelled'),
  refundPayment,
};

export function expirePayments(model: Model): void {
  for (const payment of model.payments) expireOverdueCharge(model, payment);
}

function createPayment(
  model: Model,
  { callerId: studentId, generatedId: id, merchantId, amountCents },
) {
  checkRefusals({
    merchant_inactive: model.suspendedIds.has(merchantId),
    insufficient_funds: amountCents > getBalanceCents(model, studentId),
  });
  const payment = addPayment(model, { id, studentId, merchantId, amountCents });
  settlePayment(model, payment);
  return { payment, balanceCents: getBalanceCents(model, studentId) };
}

function createCharge(
  model: Model,
  { callerId: merchantId, generatedId: id, student, amountCents },
) {
  const { studentId, isCodeExpired } = identifyStudent(model, student);
  checkRefusals({
    expired_code: isCodeExpired,
    student_inactive: model.suspendedIds.has(studentId),
    charge_already_pending: model.payments
      .filter(({ status, expiresAt }) => status === 'pending' && model.now < expiresAt)
      .some((charge) => charge.studentId === studentId && charge.merchantId === merchantId),
  });
  return { payment: addPayment(model, { id, studentId, merchantId, amountCents }) };
}

function approvePayment(model: Model, request) {
  const payment = requireOwnPayment(model, request);
  expireOverdueCharge(model, payment);
  if (payment.status === 'pending') {
    checkRefusals({ merchant_inactive: model.suspendedIds.has(payment.merchantId) });
    const hasFunds = payment.amountCents <= getBalanceCents(model, payment.studentId);
    if (hasFunds) settlePayment(model, payment);
    else payment.status = 'declined';
  }
  return { payment, balanceCents: getBalanceCents(model, payment.studentId) };
}

function endCharge(model: Model, request, status: string) {
  const payment = requireOwnPayment(model, request);
  expireOverdueCharge(model, payment);
  if (payment.status === 'pending') payment.status = status;
  return { payment };
}

function refundPayment(model: Model, request) {
  const { callerId, amountCents } = request;
  const payment = requireOwnPayment(model, request);
  checkRefusals({
    payment_not_refundable: payment.status !== 'approved',
    refund_exceeds_payment: payment.refundedCents + amountCents > payment.amountCents,
    insufficient_funds: amountCents > getBalanceCents(model, callerId),
  });

  payment.refundedCents += amountCents;
  postEntry(model, callerId, 'refund', -amountCents);
  postEntry(model, payment.studentId, 'refund', amountCents);
  const share = model.voucherShares.get(payment.id);
  if (share) {
    const restoredCents = Math.min(amountCents, share.amountCents);
    share.amountCents -= restoredCents;
    share.voucher.spentCents -= restoredCents;
  }
  return {
    refundableCents: payment.amountCents - payment.refundedCents,
    balanceCents: getBalanceCents(model, callerId),
  };
}

function addPayment(model: Model, fields): Payment {
  const expiresAt = model.now + CHARGE_TTL_MS;
  const payment = { ...fields, status: 'pending', refundedCents: 0, expiresAt, approvedAt: null };
  model.payments.push(payment);
  return payment;
}

function requireOwnPayment({ payments }: Model, { callerId, paymentId }): Payment {
  const payment = payments.find(({ id }) => id === paymentId);
  checkRefusals({ not_found: ![payment?.studentId, payment?.merchantId].includes(callerId) });
  return payment;
}

function expireOverdueCharge({ now }: Model, payment: Payment): void {
  if (payment.status === 'pending' && now >= payment.expiresAt) payment.status = 'expired';
}

function settlePayment(model: Model, payment: Payment): void {
  payment.status = 'approved';
  payment.approvedAt = model.now;
  postEntry(model, payment.studentId, 'payment', -payment.amountCents);
  postEntry(model, payment.merchantId, 'payment', payment.amountCents);

  const voucher = findVoucher(model, payment.studentId);
  if (voucher?.status !== 'active') return;
  const amountCents = Math.min(payment.amountCents, voucher.valueCents - voucher.spentCents);
  voucher.spentCents += amountCents;
  model.voucherShares.set(payment.id, { voucher, amountCents });
}
