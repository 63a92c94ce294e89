import { DEFAULT_MEAL_WINDOWS } from '@skaftin/domain/campus';

import { getNextOccurrence } from '@/dev/functions/clockTargets';

const SCHEDULE = {
  settings: { timezone: 'Africa/Johannesburg', cutoffTime: '10:00' },
  mealWindows: DEFAULT_MEAL_WINDOWS,
};

test.each([
  ['nextMinute', '2027-02-16T07:15', '2027-02-16T07:16'],
  ['cutoff', '2027-02-16T07:15', '2027-02-16T10:00'],
  ['cutoff', '2027-02-16T10:00', '2027-02-17T10:00'],
  ['dinner', '2027-02-16T07:15', '2027-02-16T17:30'],
  ['breakfast', '2027-02-16T07:15', '2027-02-17T07:00'],
])('%s moves the clock from %s to %s', (target, start, expectedEnd) => {
  const end = getNextOccurrence(target, Date.parse(`${start}+02:00`), SCHEDULE);

  expect(end).toBe(Date.parse(`${expectedEnd}+02:00`));
});
