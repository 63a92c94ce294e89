import { readQuery } from '@/functions/src/database/readDocuments';
import { createRosterRow } from '@/test/fixtures/accounts';
import { createCampusWithAdmin, getAuditSummaries } from '@/test/fixtures/reports';

const PLAN_FIELDS = { meals: ['lunch'], lunchVoucherEligible: true, isWeekdayOnly: true };

describe.each([
  {
    collection: 'diningPlans',
    saveName: 'saveDiningPlan',
    deleteName: 'deleteDiningPlan',
    fields: PLAN_FIELDS,
    storedId: 'full-board',
    storedNameVariant: 'FULL  board',
    maxCount: 30,
    limitCode: 'too_many_dining_plans',
    inUseCode: 'dining_plan_in_use',
  },
  {
    collection: 'residences',
    saveName: 'saveResidence',
    deleteName: 'deleteResidence',
    fields: {},
    storedId: 'protea-house',
    storedNameVariant: 'protea HOUSE',
    maxCount: 200,
    limitCode: 'too_many_residences',
    inUseCode: 'residence_in_use',
  },
])('$collection', ({ collection, saveName, deleteName, fields, storedId, ...list }) => {
  async function getItem({ db }, id) {
    return (await db[collection].doc(id).get()).data();
  }

  test('creates an item under a generated id', async () => {
    const { campus, admin } = await createCampusWithAdmin();

    const response = await campus.call(admin, saveName, { ...fields, id: null, name: 'Baobab' });

    const [{ id }] = Object.values(response);
    expect(await getItem(campus, id)).toEqual({ ...fields, id, name: 'Baobab' });
  });

  test('lets an item change the case of its own name', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const item = { ...fields, id: storedId, name: list.storedNameVariant };

    await campus.call(admin, saveName, item);

    expect(await getItem(campus, storedId)).toEqual(item);
  });

  test('refuses a name that differs from another only in case or spacing', async () => {
    const { campus, admin } = await createCampusWithAdmin();

    const result = campus.call(admin, saveName, {
      ...fields,
      id: null,
      name: list.storedNameVariant,
    });

    await expect(result).rejects.toMatchObject({ code: 'duplicate_name' });
  });

  test('refuses an item past the count limit', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const batch = campus.db.firestore.batch();
    const storedCount = (await campus.db[collection].get()).size;
    for (let index = storedCount; index < list.maxCount; index += 1) {
      batch.set(campus.db[collection].doc(`item-${index}`), {
        id: `item-${index}`,
        name: `Item ${index}`,
      });
    }
    await batch.commit();

    const result = campus.call(admin, saveName, { ...fields, id: null, name: 'Baobab' });

    await expect(result).rejects.toMatchObject({ code: list.limitCode });
  });

  test('does not restore a deleted item when an edit of it is saved', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    await campus.call(admin, deleteName, { id: storedId });

    const result = campus.call(admin, saveName, { ...fields, id: storedId, name: 'Baobab' });

    await expect(result).rejects.toMatchObject({ code: 'not_found' });
  });

  test('deletes an unused item', async () => {
    const { campus, admin } = await createCampusWithAdmin();

    await campus.call(admin, deleteName, { id: storedId });

    expect(await getItem(campus, storedId)).toBeUndefined();
  });

  test('refuses to delete an item that an unregistered student uses', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    await createRosterRow(campus, { residenceId: 'protea-house', diningPlanId: 'full-board' });

    const result = campus.call(admin, deleteName, { id: storedId });

    await expect(result).rejects.toMatchObject({ code: list.inUseCode });
  });
});

test('refuses a name that differs from another only in its apostrophe', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  await campus.call(admin, 'saveResidence', { id: null, name: "St Mary's" });

  const result = campus.call(admin, 'saveResidence', { id: null, name: 'St Mary’s' });

  await expect(result).rejects.toMatchObject({ code: 'duplicate_name' });
});

test.each([
  ['meals', { meals: [], lunchVoucherEligible: false }],
  ['lunchVoucherEligible', { meals: ['dinner'] }],
])('refuses a dining plan for its %s: %j', async (field, fields) => {
  const { campus, admin } = await createCampusWithAdmin();

  const result = campus.call(admin, 'saveDiningPlan', {
    ...PLAN_FIELDS,
    ...fields,
    id: null,
    name: 'Supper',
  });

  await expect(result).rejects.toMatchObject({ code: 'invalid_request', details: { field } });
});

test.each([
  ['Added a residence: Baobab', 'saveResidence', { id: null, name: 'Baobab' }],
  [
    'Changed a residence from Aloe Court to Baobab',
    'saveResidence',
    { id: 'aloe-court', name: 'Baobab' },
  ],
  ['Deleted a residence: Aloe Court', 'deleteResidence', { id: 'aloe-court' }],
  [
    'Changed a dining plan from Weekday lunch (lunch; weekdays only; lunch vouchers) to Lunch (lunch; every day; lunch vouchers)',
    'saveDiningPlan',
    { ...PLAN_FIELDS, id: 'weekday-lunch', name: 'Lunch', isWeekdayOnly: false },
  ],
])('the audit log records: %s', async (expectedSummary, name, fields) => {
  const { campus, admin } = await createCampusWithAdmin();

  await campus.call(admin, name, fields);

  expect(await getAuditSummaries(campus)).toEqual([expectedSummary]);
});

test.each([
  ['added', 'saveDiningPlan', { ...PLAN_FIELDS, id: null, name: 'Lunch' }],
  ['changed', 'saveDiningPlan', { ...PLAN_FIELDS, id: 'full-board', name: 'Lunch' }],
  ['deleted', 'deleteDiningPlan', { id: 'weekday-lunch' }],
])('the catalogue equals the dining plans after one is %s', async (_change, name, fields) => {
  const { campus, admin } = await createCampusWithAdmin();

  await campus.call(admin, name, fields);

  const plans = await readQuery(campus.db.diningPlans);
  const catalogue = (await campus.db.diningPlanCatalogue.get()).data();
  expect(catalogue).toEqual(Object.fromEntries(plans.map((plan) => [plan.id, plan])));
});
