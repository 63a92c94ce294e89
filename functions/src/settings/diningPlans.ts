import { MAX_DINING_PLAN_COUNT, MEALS, type DiningPlan } from '@skaftin/domain/campus';
import { FieldValue } from 'firebase-admin/firestore';
import { defineMutation } from '../calls/defineMutation';
import { deleteListItem, saveListItem, type CampusList } from './campusLists';
import { auditDiningPlanChange } from './settingsAudit';

const diningPlanList: CampusList<DiningPlan> = {
  getCollection: (db) => db.diningPlans,
  rosterField: 'diningPlanId',
  maxCount: MAX_DINING_PLAN_COUNT,
  limitRefusalCode: 'too_many_dining_plans',
  inUseRefusalCode: 'dining_plan_in_use',
  auditChange: auditDiningPlanChange,
};

export const saveDiningPlan = defineMutation({
  name: 'saveDiningPlan',
  roles: ['admin'],
  getReferences: () => ({}),
  async apply(mutation) {
    const { db, transaction, request } = mutation;
    const { name, meals, lunchVoucherEligible, isWeekdayOnly } = request;
    const diningPlan = await saveListItem(mutation, diningPlanList, (id) => ({
      id,
      name,
      meals: MEALS.filter((meal) => meals.includes(meal)),
      lunchVoucherEligible,
      isWeekdayOnly,
    }));
    transaction.set(db.diningPlanCatalogue, { [diningPlan.id]: diningPlan }, { merge: true });
    return { diningPlan };
  },
});

export const deleteDiningPlan = defineMutation({
  name: 'deleteDiningPlan',
  roles: ['admin'],
  getReferences: () => ({}),
  async apply(mutation) {
    const { db, transaction } = mutation;
    const { id } = await deleteListItem(mutation, diningPlanList);
    transaction.set(db.diningPlanCatalogue, { [id]: FieldValue.delete() }, { merge: true });
    return {};
  },
});
