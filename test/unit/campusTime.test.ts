import {
  addDays,
  addMonths,
  formatRelativeDate,
  getCampusDateTime,
  getLastDate,
  getTimestamp,
  isWeekend,
} from '@skaftin/domain/campusTime';

const TIMEZONE = 'Africa/Johannesburg';

test.each([
  ['2027-02-16T21:59:59.999Z', { date: '2027-02-16', time: '23:59' }],
  ['2027-02-16T22:00:00.000Z', { date: '2027-02-17', time: '00:00' }],
])('%s on campus is %j', (instant, expectedDateTime) => {
  expect(getCampusDateTime(Date.parse(instant), TIMEZONE)).toEqual(expectedDateTime);
});

test('getTimestamp reads a date and time in the campus timezone', () => {
  const timestamp = getTimestamp({ date: '2027-02-16', time: '10:00' }, TIMEZONE);

  expect(new Date(timestamp).toISOString()).toBe('2027-02-16T08:00:00.000Z');
});

test('addDays crosses the end of a year', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});

test('addMonths crosses the start of a year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
])('the last date of %s is %s', (month, expectedDate) => {
  expect(getLastDate(month)).toBe(expectedDate);
});

test.each([
  ['2027-02-19', false],
  ['2027-02-20', true],
  ['2027-02-21', true],
  ['2027-02-22', false],
])('isWeekend(%s) is %s', (date, expected) => {
  expect(isWeekend(date)).toBe(expected);
});

test.each([
  ['2027-02-16', 'Today'],
  ['2027-02-15', 'Yesterday'],
  ['2027-02-12', 'Fri 12 Feb'],
  ['2026-11-03', '3 Nov 2026'],
])('on 16 February 2027, %s is shown as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-02-16')).toBe(expectedText);
});
