import { isJobDue } from '@/dev/functions/jobScheduler';

test.each([
  ['* * * * *', '16T07:15:10', '16T07:15:12', false],
  ['* * * * *', '16T07:15:58', '16T07:16:00', true],
  ['* * * * *', '16T07:16:00', '16T07:16:02', false],
  ['0 2 * * *', '16T07:15:00', '16T17:30:00', false],
  ['0 2 * * *', '16T17:30:00', '17T02:00:00', true],
])('"%s" between %s and %s campus time is due: %s', (schedule, start, end, isDue) => {
  const parseTime = (text) => Date.parse(`2027-02-${text}+02:00`);

  expect(isJobDue(schedule, parseTime(start), parseTime(end))).toBe(isDue);
});
