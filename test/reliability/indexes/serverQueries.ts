import { requestSchemas } from '@skaftin/domain/callables';
import { v1 } from 'firebase-admin/firestore';
import { mapConcurrently } from '@/functions/src/database/mapConcurrently';
import { scheduledJobs } from '@/functions/src/scheduledJobs';
import {
  createAdmin,
  createMerchant,
  createRosterRow,
  createStudent,
} from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { payMerchant } from '@/test/fixtures/payments';
import { createPopulatedCampus } from '@/test/fixtures/populatedCampus';
import { arrangeValidCall, CALLABLE_NAMES } from '@/test/fixtures/validCalls';
import type { QueryShape } from './indexRules';

const CALL_CONCURRENCY = 4;

/** Every other operator is a range. */
const FILTER_KINDS = {
  EQUAL: 'equality',
  IN: 'equality',
  IS_NULL: 'equality',
  ARRAY_CONTAINS: 'contains',
  ARRAY_CONTAINS_ANY: 'contains',
};

/** Runs every callable and scheduled job, and returns the queries that they sent to Firestore. */
export async function recordServerQueries(): Promise<QueryShape[]> {
  const spies = ['runQuery', 'runAggregationQuery'].map((method) =>
    jest.spyOn(v1.FirestoreClient.prototype, method),
  );

  await Promise.all([
    mapConcurrently(CALLABLE_NAMES, CALL_CONCURRENCY, sendValidCall),
    searchWithEveryFilter(),
    resolveUnlinkedStudentNumber(),
    closeMonthAfterDeletions(),
  ]);

  const requests = spies.flatMap((spy) => spy.mock.calls.map(([request]) => request));
  for (const spy of spies) spy.mockRestore();
  return requests.map(parseRequest);
}

async function sendValidCall(name) {
  await (await arrangeValidCall(name)).send();
}

// The next three functions reach the queries that the valid calls do not.

async function searchWithEveryFilter() {
  const { request, sendData } = await arrangeValidCall('searchPeople');
  for (const filter of requestSchemas.searchPeople.describe().fields.filter.oneOf) {
    for (const searchText of ['', 'lerato']) await sendData({ ...request, filter, searchText });
  }
}

async function resolveUnlinkedStudentNumber() {
  const campus = await createCampus();
  const { studentNumber, password } = await createStudent(campus, { isLinked: false });
  await createRosterRow(campus, { studentNumber });
  await campus.call(null, 'resolveStudentNumber', { studentNumber, password });
}

async function closeMonthAfterDeletions() {
  const { campus, student, admin } = await createPopulatedCampus();
  campus.setTime('09:00', '2027-02-28');
  const merchant = await createMerchant(campus);
  await payMerchant({ campus, student, merchant }, 500);
  await campus.call(merchant, 'deleteAccount', { forfeitCents: 500 });
  await campus.call(await createStudent(campus), 'deleteAccount', { forfeitCents: 0 });
  await campus.call(await createAdmin(campus), 'deleteAccount', { forfeitCents: 0 });

  campus.setTime('02:00', '2027-03-01');
  await campus.call(student, 'requestVoucher');
  for (const job of Object.values(scheduledJobs)) await job.run(campus.dependencies);
  await campus.call(admin, 'getMonthlyReport', { month: '2027-02' });
}

function parseRequest(request): QueryShape {
  const { structuredQuery, aggregations = [] } = request.structuredAggregationQuery ?? request;
  const { from, where, orderBy = [] } = structuredQuery;
  return {
    collectionName: from[0].collectionId,
    filters: where ? parseFilter(where) : [],
    orderBy: orderBy.map(({ field, direction }) => ({ field: field.fieldPath, mode: direction })),
    aggregatedFields: aggregations.flatMap(({ sum, avg }) => (sum ?? avg)?.field.fieldPath ?? []),
  };
}

function parseFilter({ compositeFilter, fieldFilter, unaryFilter }): QueryShape['filters'] {
  if (compositeFilter?.op === 'OR') throw new Error('indexRules.ts has no rule for an OR filter');
  if (compositeFilter) return compositeFilter.filters.flatMap(parseFilter);
  const { field, op } = fieldFilter ?? unaryFilter;
  return [{ field: field.fieldPath, kind: FILTER_KINDS[op] ?? 'range' }];
}
