import { isDeepStrictEqual } from 'node:util';
import { administrationRules } from './administration';
import { admissionRules } from './admissions';
import { paymentRules } from './payments';
import { checkRefusals, ModelRefusal } from './refusal';
import { getBalanceCents, type Model } from './state';
import { voucherRules } from './vouchers';
import { withdrawalRules } from './withdrawals';

const mutationRules = {
  ...administrationRules,
  ...admissionRules,
  ...paymentRules,
  ...voucherRules,
  ...withdrawalRules,
};

export const MODELLED_CALLABLE_NAMES = [...Object.keys(mutationRules), 'resolvePaymentOutcome'];

interface ModelCall {
  name: string;
  callerId: string;
  request: { idempotencyKey: string };
  /** The random id or QR payload that the handler generated, which no model can predict. */
  generatedId?: string;
}

/** Applies `call` to `model`. Returns the expected response fields or the permitted refusals. */
export function applyCall(model: Model, call: ModelCall) {
  try {
    checkRefusals({ account_inactive: model.suspendedIds.has(call.callerId) });
    const applyRule = call.name === 'resolvePaymentOutcome' ? resolvePaymentOutcome : applyMutation;
    return { response: applyRule(model, call) };
  } catch (error) {
    if (error instanceof ModelRefusal) return { refusalCodes: error.codes };
    throw error;
  }
}

function applyMutation(model: Model, { name, callerId, request, generatedId }: ModelCall) {
  const firstCall = model.completedCalls.get(request.idempotencyKey);
  checkRefusals({
    idempotency_key_voided: model.voidedKeys.has(request.idempotencyKey),
    idempotency_key_reused:
      firstCall !== undefined && !isDeepStrictEqual(firstCall.request, request),
  });
  if (firstCall) return firstCall.response;

  const result = mutationRules[name](model, { ...request, callerId, generatedId });
  // A copy, because a replay returns the voucher or payment as it was at the first call.
  const response = JSON.parse(JSON.stringify(result));
  model.completedCalls.set(request.idempotencyKey, { request, response });
  return response;
}

function resolvePaymentOutcome(model: Model, { callerId, request }: ModelCall) {
  const firstCall = model.completedCalls.get(request.idempotencyKey);
  if (!firstCall) {
    model.voidedKeys.add(request.idempotencyKey);
    return { result: null };
  }
  const payment = model.payments.find(({ id }) => id === firstCall.response.payment.id);
  return { result: { payment, balanceCents: getBalanceCents(model, callerId) } };
}
