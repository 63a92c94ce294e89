import { compareCall, type Simulation } from '../simulation';

export const replayOperations = [
  { weight: 4, run: replayCall, canRun: hasPaymentCall },
  { weight: 1, run: reuseKeyWithOtherAmount, canRun: hasPaymentCall },
  { weight: 2, run: resolveAndReplayPayment, canRun: hasPaymentCall },
];

function hasPaymentCall({ calls }: Simulation): boolean {
  return calls.some(({ name }) => name === 'createPayment');
}

async function replayCall(simulation: Simulation) {
  const mutations = simulation.calls.filter(({ name }) => name !== 'resolvePaymentOutcome');
  const { caller, name, request, response } = simulation.random.pickItem(mutations);
  const replay = await compareCall(simulation, caller, name, request);
  if (response && replay.response) expect(replay.response).toEqual(response);
}

function reuseKeyWithOtherAmount(simulation: Simulation) {
  const amountCalls = simulation.calls.filter(({ request }) => 'amountCents' in request);
  const { caller, name, request } = simulation.random.pickItem(amountCalls);
  return compareCall(simulation, caller, name, {
    ...request,
    amountCents: request.amountCents + 1,
  });
}

async function resolveAndReplayPayment(simulation: Simulation) {
  const paymentCalls = simulation.calls.filter(({ name }) => name === 'createPayment');
  const { caller, request } = simulation.random.pickItem(paymentCalls);
  const { idempotencyKey } = request;
  await compareCall(simulation, caller, 'resolvePaymentOutcome', { idempotencyKey });
  await compareCall(simulation, caller, 'createPayment', request);
}
