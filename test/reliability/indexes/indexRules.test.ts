import { createIndexCatalogue } from './indexRules';

const catalogue = createIndexCatalogue({
  indexes: [
    {
      collectionGroup: 'payments',
      fields: [
        { fieldPath: 'status', order: 'ASCENDING' },
        { fieldPath: 'merchantId', order: 'ASCENDING' },
        { fieldPath: 'createdAt', order: 'DESCENDING' },
      ],
    },
  ],
  fieldOverrides: [
    { collectionGroup: 'payments', fieldPath: 'createdAt', indexes: [] },
    { collectionGroup: 'qrTokens', fieldPath: '*', indexes: [] },
  ],
});

const STATUS = { field: 'status', kind: 'equality' };
const MERCHANT = { field: 'merchantId', kind: 'equality' };
const EXPIRY_RANGE = { field: 'expiresAt', kind: 'range' };
const NEWEST_FIRST = { field: 'createdAt', mode: 'DESCENDING' };
const OLDEST_FIRST = { field: 'createdAt', mode: 'ASCENDING' };
const ID_ASCENDING = { field: '__name__', mode: 'ASCENDING' };

function isIndexed(parts) {
  const query = { collectionName: 'payments', filters: [], orderBy: [], aggregatedFields: [] };
  return catalogue.getRequiredIndexes({ ...query, ...parts }).every(({ exists }) => exists);
}

test.each([
  ['one range filter', { filters: [EXPIRY_RANGE] }],
  ['only equality filters', { filters: [MERCHANT, STATUS] }],
  ['the fields of a composite index', { filters: [MERCHANT, STATUS], orderBy: [NEWEST_FIRST] }],
  ['an unfiltered sum', { aggregatedFields: ['amountCents'] }],
])('a query with %s is indexed', (_description, parts) => {
  expect(isIndexed(parts)).toBe(true);
});

test.each([
  ['an equality and a range filter', { filters: [STATUS, EXPIRY_RANGE] }],
  ['some fields of a composite index', { filters: [STATUS], orderBy: [NEWEST_FIRST] }],
  ['the opposite sort order', { filters: [MERCHANT, STATUS], orderBy: [OLDEST_FIRST] }],
  ['the opposite id order', { filters: [MERCHANT, STATUS], orderBy: [NEWEST_FIRST, ID_ASCENDING] }],
  ['a filtered sum', { filters: [STATUS], aggregatedFields: ['amountCents'] }],
  ['an exempt field', { orderBy: [NEWEST_FIRST] }],
  ['an exempt collection', { collectionName: 'qrTokens', filters: [EXPIRY_RANGE] }],
])('a query with %s needs another index', (_description, parts) => {
  expect(isIndexed(parts)).toBe(false);
});
