import { DAY_MS, getDate } from '../model/calendar';
import { compareCall, type Simulation } from '../simulation';

const MEAL_WINDOWS = [
  { meal: 'breakfast', start: '06:30', end: '10:00', weekend: null },
  { meal: 'breakfast', start: '07:00', end: '09:00', weekend: { start: '08:00', end: '11:30' } },
  { meal: 'breakfast', start: '07:00', end: '12:01', weekend: null },
  { meal: 'lunch', start: '10:00', end: '14:00', weekend: null },
  { meal: 'lunch', start: '12:00', end: '14:00', weekend: { start: '11:30', end: '13:00' } },
  { meal: 'dinner', start: '14:00', end: '23:59', weekend: null },
];

const SETTING_CHANGE_GENERATORS = [
  ({ random }) => ({ voucherValueCents: random.pickInteger(100, 20_000) }),
  ({ random }) => ({ cutoffTime: random.pickItem(['08:00', '10:00', '13:00', '23:59']) }),
  ({ random }) => ({ mealWindow: random.pickItem(MEAL_WINDOWS) }),
  pickClosedRangeChange,
];

export const administrationOperations = [
  { weight: 5, run: changeSetting },
  { weight: 3, run: changePolicies },
  { weight: 1, run: suspendAccount },
  { weight: 4, run: reinstateAccount },
];

function changeSetting(simulation: Simulation) {
  const pickChange = simulation.random.pickItem(SETTING_CHANGE_GENERATORS);
  return compareCall(simulation, simulation.admin, 'updateSettings', pickChange(simulation));
}

function changePolicies(simulation: Simulation) {
  const { admin, random } = simulation;
  return compareCall(simulation, admin, 'updateSettings', {
    isCardAdmissionEnabled: random.pickBoolean(80),
    voucherReplacesLunch: random.pickBoolean(70),
    isMonthEndExpiryEnabled: random.pickBoolean(80),
  });
}

function pickClosedRangeChange({ model, random }: Simulation) {
  const currentRanges = model.closedRanges.filter(({ endDate }) => endDate >= getDate(model.now));
  if (currentRanges.length > 0 && random.pickBoolean()) {
    return { removedClosedRange: random.pickItem(currentRanges) };
  }
  const startsAt = model.now + random.pickInteger(0, 2) * DAY_MS;
  const endDate = getDate(startsAt + random.pickInteger(0, 1) * DAY_MS);
  return { addedClosedRange: { name: 'Recess', startDate: getDate(startsAt), endDate } };
}

function suspendAccount(simulation: Simulation) {
  const userId = simulation.random.pickItem(getUserIds(simulation));
  return compareCall(simulation, simulation.admin, 'suspendAccount', { userId });
}

function reinstateAccount(simulation: Simulation) {
  const { admin, model, random } = simulation;
  const userId = random.pickPreferred(getUserIds(simulation), (id) => model.suspendedIds.has(id));
  return compareCall(simulation, admin, 'reinstateAccount', { userId });
}

function getUserIds({ admin, scanners, merchants, students }: Simulation): string[] {
  return [admin, ...scanners, ...merchants, ...students].map(({ id }) => id);
}
