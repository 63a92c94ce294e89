import { formatCsv, formatCsvAmount } from '@/functions/src/formatCsv';

test.each([
  ['=SUM(A1)', `"'=SUM(A1)"`],
  ['+27 Grill', `"'+27 Grill"`],
  ['-2+3', `"'-2+3"`],
  ['@Home', `"'@Home"`],
  ['=1\n+2', `"'=1\n+2"`],
])('the cell %j stays text', async (cell, expectedText) => {
  expect(await formatCsv([[cell]])).toBe(`\uFEFF${expectedText}`);
});

test('a negative amount stays a number', async () => {
  expect(await formatCsv([[formatCsvAmount(-482050)]])).toBe('\uFEFF-4820.50');
});
