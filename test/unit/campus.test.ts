import { DEFAULT_SETTINGS, getNextOpenDate } from '@skaftin/domain/campus';

const settings = {
  ...DEFAULT_SETTINGS,
  closedRanges: [
    { name: 'Human Rights Day', startDate: '2027-03-22', endDate: '2027-03-22' },
    { name: 'Recess', startDate: '2027-03-13', endDate: '2027-03-21' },
  ],
};

test('an open date is its own next open date', () => {
  expect(getNextOpenDate(settings, '2027-03-12')).toBe('2027-03-12');
});

test('the next open date follows all adjoining closed ranges', () => {
  expect(getNextOpenDate(settings, '2027-03-13')).toBe('2027-03-23');
});
