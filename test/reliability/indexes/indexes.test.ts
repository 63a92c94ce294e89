import { Timestamp } from 'firebase-admin/firestore';
import configuration from '@/firestore.indexes.json';
import { createPopulatedCampus } from '@/test/fixtures/populatedCampus';
import { findInSource } from '@/test/fixtures/sourceCode';
import { getAllDocuments } from '@/test/fixtures/storedData';
import { listServiceMethods, recordClientQueries, SERVICE_CALLS } from './clientQueries';
import { createIndexCatalogue } from './indexRules';
import { recordServerQueries } from './serverQueries';

const TTL_FIELDS = new Set([
  'accountDeletions.deleteAt',
  'chargeLocks.deleteAt',
  'idempotencyRecords.deleteAt',
  'qrTokens.deleteAt',
  'rosterImportChunks.deleteAt',
  'signInAttempts.deleteAt',
]);

const catalogue = createIndexCatalogue(configuration);
let queriesByDirectory, usedIndexNames, storedFields;

function getFieldNames(fields) {
  return new Set(fields.map(({ collectionName, field }) => `${collectionName}.${field}`));
}

beforeAll(async () => {
  queriesByDirectory = {
    'functions/src': await recordServerQueries(),
    'src/services': await recordClientQueries(),
  };
  const queries = Object.values(queriesByDirectory).flat();
  usedIndexNames = new Set(queries.flatMap(catalogue.getRequiredIndexes).map(({ name }) => name));

  const { campus } = await createPopulatedCampus();
  storedFields = Object.entries(await getAllDocuments(campus)).flatMap(([path, data]) => {
    const [collectionName] = path.split('/');
    return Object.entries(data).map(([field, value]) => ({ collectionName, field, value }));
  });
});

describe.each(['functions/src', 'src/services'])('%s', (directory) => {
  test('every query and aggregation has its index', () => {
    const requiredIndexes = queriesByDirectory[directory].flatMap(catalogue.getRequiredIndexes);

    const missingNames = requiredIndexes.filter(({ exists }) => !exists).map(({ name }) => name);

    expect([...new Set(missingNames)]).toEqual([]);
  });

  test('every field that the source filters or sorts by is in a recorded query', () => {
    const sourceFields = findInSource(directory, /\b(?:where|orderBy)\(\s*'([\w.]+)'/g);
    const recordedFields = queriesByDirectory[directory]
      .flatMap(({ filters, orderBy }) => [...filters, ...orderBy])
      .map(({ field }) => field);

    expect(sourceFields).toContain('walletId');
    expect(sourceFields.filter((field) => !recordedFields.includes(field))).toEqual([]);
  });
});

test("the service table lists every method of the app's Firestore services", () => {
  expect(Object.keys(SERVICE_CALLS).sort()).toEqual(listServiceMethods().sort());
});

test('every composite index serves a query', () => {
  expect(catalogue.compositeIndexNames.filter((name) => !usedIndexNames.has(name))).toEqual([]);
});

test('a timestamp, array or map has single-field indexes only if a query uses one', () => {
  const modes = ['ASCENDING', 'DESCENDING', 'CONTAINS'];
  const isSequentialOrLarge = ({ field, value }) =>
    field.endsWith('At') || (typeof value === 'object' && value !== null);
  const isIndexed = ({ collectionName, field }) =>
    modes.some((mode) => catalogue.hasSingleFieldIndex(collectionName, { field, mode }));
  const isUnused = ({ collectionName, field }) =>
    modes.every((mode) => !usedIndexNames.has(`${collectionName}(${field} ${mode})`));

  const unusedFields = storedFields.filter(isSequentialOrLarge).filter(isIndexed).filter(isUnused);

  expect([...getFieldNames(unusedFields)]).toEqual([]);
});

test('tokens, idempotency records, counters and the other temporary documents have TTL policies', () => {
  const policies = configuration.fieldOverrides
    .filter(({ ttl }) => ttl)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  expect(new Set(policies)).toEqual(TTL_FIELDS);
});

test('the TTL fields, and no others, are stored as the Timestamp that a policy requires', () => {
  const timestampFields = storedFields.filter(({ value }) => value instanceof Timestamp);

  expect(getFieldNames(timestampFields)).toEqual(TTL_FIELDS);
});
