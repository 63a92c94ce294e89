import { RESIDENCES } from '@/test/fixtures/campus';
import { findOpenMeal } from '../model/calendar';
import { hasActiveVoucher } from '../model/students';
import { compareCall, type Simulation } from '../simulation';
import { moveClockToBoundary, moveToNextMeal } from './clock';
import { pickCardIdentifier, pickQrPayload } from './identifiers';

export const mealOperations = [
  { weight: 9, run: requestVoucher },
  { weight: 4, run: cancelVoucher },
  { weight: 7, run: issueVoucherByCard },
  { weight: 3, run: cancelVoucherByCard },
  { weight: 8, run: admitStudent },
  { weight: 5, run: admitStudentByCard },
];

function requestVoucher(simulation: Simulation) {
  return compareCall(simulation, pickStudent(simulation, { hasVoucher: false }), 'requestVoucher');
}

function cancelVoucher(simulation: Simulation) {
  return compareCall(simulation, pickStudent(simulation, { hasVoucher: true }), 'cancelVoucher');
}

function issueVoucherByCard(simulation: Simulation) {
  const student = pickCardIdentifier(simulation, pickStudent(simulation, { hasVoucher: false }));
  return compareScannerCall(simulation, 'issueVoucherByCard', { student });
}

function cancelVoucherByCard(simulation: Simulation) {
  const student = pickCardIdentifier(simulation, pickStudent(simulation, { hasVoucher: true }));
  return compareScannerCall(simulation, 'cancelVoucherByCard', { student });
}

async function admitStudent(simulation: Simulation) {
  const { model, random } = simulation;
  const { student, ...fields } = prepareAdmission(simulation);
  const qrPayload = await pickQrPayload(simulation, student);
  if (!qrPayload) return;
  if (random.pickBoolean(15))
    moveClockToBoundary(simulation, model.qrTokens.get(qrPayload).expiresAt);
  await compareScannerCall(simulation, 'admitStudent', { ...fields, qrPayload });
}

function admitStudentByCard(simulation: Simulation) {
  const fields = prepareAdmission(simulation);
  const student = pickCardIdentifier(simulation, fields.student);
  return compareScannerCall(simulation, 'admitStudentByCard', { ...fields, student });
}

function compareScannerCall(simulation: Simulation, name: string, fields: object) {
  return compareCall(simulation, simulation.random.pickItem(simulation.scanners), name, fields);
}

function pickStudent({ model, random, students }: Simulation, { hasVoucher }) {
  return random.pickPreferred(
    students,
    ({ id, plan }) => plan.lunchVoucherEligible && hasActiveVoucher(model, id) === hasVoucher,
  );
}

/** Usually moves the clock into a meal window, and picks that meal and a student who has it. */
function prepareAdmission(simulation: Simulation) {
  const { model, random, students } = simulation;
  if (!findOpenMeal(model) && random.pickBoolean(70)) moveToNextMeal(simulation);
  const { meal } = random.pickPreferred(
    model.mealWindows,
    (window) => window.meal === findOpenMeal(model),
  );
  const student = random.pickPreferred(students, ({ plan }) => plan.meals.includes(meal));
  return { student, meal, residenceId: random.pickItem(RESIDENCES).id };
}
