import { DEFAULT_MEAL_WINDOWS, DEFAULT_SETTINGS } from '@skaftin/domain/campus';
import { getMealStatus } from '@/src/components/meals/mealStatus';

test.each([
  ['06:59', 'Breakfast opens at 07:00'],
  ['07:00', 'Breakfast is open until 08:30'],
  ['08:30', 'Lunch opens at 12:00'],
  ['19:59', 'Dinner is open until 20:00'],
  ['20:00', 'No more meals today'],
])('at %s the status is "%s"', (time, expectedText) => {
  const status = getMealStatus(DEFAULT_SETTINGS, DEFAULT_MEAL_WINDOWS, {
    date: '2027-02-16',
    time,
  });

  expect(status.text).toBe(expectedText);
});

test('a Saturday uses the weekend window', () => {
  const [breakfast, ...otherWindows] = DEFAULT_MEAL_WINDOWS;
  const windows = [...otherWindows, { ...breakfast, weekend: { start: '08:00', end: '10:00' } }];

  const status = getMealStatus(DEFAULT_SETTINGS, windows, { date: '2027-02-20', time: '09:00' });

  expect(status.text).toBe('Breakfast is open until 10:00');
});
