import {
  DAY_MS,
  getMonth,
  getMonthPeriod,
  getTimestampToday,
  getWindowsToday,
} from '../model/calendar';
import type { Simulation } from '../simulation';

export const clockOperations = [
  { weight: 3, run: (simulation) => moveClock(simulation, getNextTimestamp(simulation, '07:45')) },
  { weight: 2, run: (simulation) => moveClock(simulation, getNextTimestamp(simulation, '12:30')) },
  { weight: 2, run: moveToCutoff },
  { weight: 2, run: moveToMealBoundary },
  { weight: 1, run: moveToMidnight },
  { weight: 2, run: moveToMonthEnd },
];

/** Moves to `timestamp` or to the millisecond before it. */
export function moveClockToBoundary(simulation: Simulation, timestamp: number): void {
  moveClock(simulation, timestamp - simulation.random.pickInteger(0, 1));
}

export function moveToNextMeal(simulation: Simulation): void {
  const windows = getWindowsToday(simulation.model);
  const timestamps = windows.map(({ start }) => getNextTimestamp(simulation, start));
  moveClock(simulation, Math.min(...timestamps));
}

function moveToCutoff(simulation: Simulation): void {
  const { cutoffTime } = simulation.model.settings;
  moveClockToBoundary(simulation, getNextTimestamp(simulation, cutoffTime));
}

function moveToMealBoundary(simulation: Simulation): void {
  const times = getWindowsToday(simulation.model).flatMap(({ start, end }) => [start, end]);
  moveClockToBoundary(simulation, getNextTimestamp(simulation, simulation.random.pickItem(times)));
}

function moveToMidnight(simulation: Simulation): void {
  moveClockToBoundary(simulation, getNextTimestamp(simulation, '00:00'));
}

function moveToMonthEnd(simulation: Simulation): void {
  moveClockToBoundary(simulation, getMonthPeriod(getMonth(simulation.model.now)).endsAt);
}

function getNextTimestamp({ model }: Simulation, time: string): number {
  const timestamp = getTimestampToday(model, time);
  return timestamp > model.now ? timestamp : timestamp + DAY_MS;
}

/** A `timestamp` in the past leaves the clock unchanged. */
function moveClock({ campus, model }: Simulation, timestamp: number): void {
  model.now = Math.max(model.now, timestamp);
  campus.clock.setNow(model.now);
}
