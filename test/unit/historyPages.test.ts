import { groupEntriesByDate } from '@/src/components/history/groupEntriesByDate';
import { appendPage, mergeFirstPage } from '@/src/hooks/history/historyPages';

function createPages(ids, hasNextPage = true) {
  return { entries: [...ids].map((id) => ({ id })), hasNextPage };
}

describe('mergeFirstPage', () => {
  test('keeps the older entries when the first page overlaps them', () => {
    expect(mergeFirstPage(createPages('bcd', false), createPages('ab'))).toEqual(
      createPages('abcd', false),
    );
  });

  test('discards the older entries when there could be a gap', () => {
    expect(mergeFirstPage(createPages('de', false), createPages('ab'))).toEqual(createPages('ab'));
  });
});

describe('appendPage', () => {
  test('appends the page that follows the last entry', () => {
    expect(appendPage(createPages('ab'), 'b', createPages('c', false))).toEqual(
      createPages('abc', false),
    );
  });

  test('discards a page whose cursor is no longer the last entry', () => {
    expect(appendPage(createPages('ab'), 'e', createPages('fg'))).toEqual(createPages('ab'));
  });
});

test('groupEntriesByDate splits at campus midnight', () => {
  const entries = ['22:00:00.001', '22:00:00.000', '21:59:59.999'].map((time) => ({
    createdAt: Date.parse(`2027-02-15T${time}Z`),
  }));

  expect(groupEntriesByDate(entries, 'Africa/Johannesburg')).toEqual([
    { key: '2027-02-16', data: [entries[0], entries[1]] },
    { key: '2027-02-15', data: [entries[2]] },
  ]);
});
