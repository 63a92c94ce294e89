import { getBalanceCents } from '../model/state';
import { compareCall, type Simulation } from '../simulation';
import { moveClockToBoundary } from './clock';
import { pickCardIdentifier, pickQrPayload } from './identifiers';

const UNKNOWN_PAYMENT = { id: 'unknown', amountCents: 1, refundedCents: 0, expiresAt: 0 };

export const paymentOperations = [
  { weight: 10, run: createPayment },
  { weight: 10, run: createCharge },
  { weight: 6, run: (simulation) => endCharge(simulation, simulation.students, 'approvePayment') },
  { weight: 3, run: (simulation) => endCharge(simulation, simulation.students, 'declinePayment') },
  { weight: 2, run: (simulation) => endCharge(simulation, simulation.merchants, 'cancelCharge') },
  { weight: 6, run: refundPayment },
];

function createPayment(simulation: Simulation) {
  const { student, merchant, amountCents } = pickPurchase(simulation);
  return compareCall(simulation, student, 'createPayment', {
    merchantId: merchant.id,
    amountCents,
  });
}

async function createCharge(simulation: Simulation) {
  const { student, merchant, amountCents } = pickPurchase(simulation);
  const qrPayload = simulation.random.pickBoolean() && (await pickQrPayload(simulation, student));
  const identifier = qrPayload
    ? { method: 'qr', text: qrPayload }
    : pickCardIdentifier(simulation, student);
  await compareCall(simulation, merchant, 'createCharge', { student: identifier, amountCents });
}

function endCharge(simulation: Simulation, accounts, name: string) {
  const { payment, caller } = pickPayment(simulation, accounts, 'pending');
  if (simulation.random.pickBoolean(15)) moveClockToBoundary(simulation, payment.expiresAt);
  return compareCall(simulation, caller, name, { paymentId: payment.id });
}

function refundPayment(simulation: Simulation) {
  const { random, merchants } = simulation;
  const { payment, caller } = pickPayment(simulation, merchants, 'approved');
  const amountCents = random.pickAmountCents(1, payment.amountCents - payment.refundedCents);
  return compareCall(simulation, caller, 'refundPayment', { paymentId: payment.id, amountCents });
}

function pickPurchase({ model, random, students, merchants }: Simulation) {
  const student = random.pickPreferred(students, ({ id }) => getBalanceCents(model, id) > 0);
  const amountCents = random.pickAmountCents(1, getBalanceCents(model, student.id));
  return { student, merchant: random.pickItem(merchants), amountCents };
}

/** Prefers one of the newest payments with `status`, and its own party among `accounts`. */
function pickPayment({ model, random }: Simulation, accounts, status: string) {
  const newestPayments = model.payments.filter((payment) => payment.status === status).slice(-2);
  const payment =
    random.pickPreferred(model.payments, (other) => newestPayments.includes(other)) ??
    UNKNOWN_PAYMENT;
  const partyIds = [payment.studentId, payment.merchantId];
  return { payment, caller: random.pickPreferred(accounts, ({ id }) => partyIds.includes(id)) };
}
