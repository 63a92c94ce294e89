import { array, boolean, number, object, string } from 'yup';
import {
  MAX_VOUCHER_VALUE_CENTS,
  MEALS,
  MIN_VOUCHER_VALUE_CENTS,
  type DiningPlan,
  type Residence,
} from '../campus';
import type { EpochMs } from '../campusTime';
import { campusDateSchema, campusTimeSchema, createTextSchema, idSchema } from '../fieldSchemas';
import { createMutationSchema, type EmptyResponse } from './contract';

export type SettingsRefusalCode =
  | 'meal_windows_overlap'
  | 'closed_ranges_overlap'
  | 'too_many_closed_ranges'
  | 'duplicate_name'
  | 'too_many_dining_plans'
  | 'too_many_residences'
  | 'dining_plan_in_use'
  | 'residence_in_use';

const nameSchema = createTextSchema('Enter a name.', 60);
const mealSchema = string().oneOf(MEALS).required();

export const voucherValueCentsSchema = number()
  .integer()
  .min(MIN_VOUCHER_VALUE_CENTS)
  .max(MAX_VOUCHER_VALUE_CENTS);

const timeRangeSchema = object({
  start: campusTimeSchema,
  end: campusTimeSchema.test(
    'after-start',
    'Enter a time after the start.',
    (end, { parent }) => !campusTimeSchema.isValidSync(parent.start) || end > parent.start,
  ),
});

export const mealWindowSchema = timeRangeSchema.shape({
  meal: mealSchema,
  weekend: timeRangeSchema.nullable().defined(),
});

export const closedRangeSchema = object({
  name: nameSchema,
  startDate: campusDateSchema,
  endDate: campusDateSchema.test(
    'not-before-start',
    "The last day can't be before the first day.",
    (endDate, { parent }) => !endDate || endDate >= parent.startDate,
  ),
});

export const diningPlanSchema = object({
  name: nameSchema,
  meals: array(mealSchema).min(1, 'Choose at least one meal.').max(MEALS.length).required(),
  lunchVoucherEligible: boolean()
    .required()
    .test(
      'includes-lunch',
      'Only a plan with lunch can have lunch vouchers.',
      (isEligible, { parent }) =>
        !isEligible || (Array.isArray(parent.meals) && parent.meals.includes('lunch')),
    ),
  isWeekdayOnly: boolean().required(),
});

export const residenceSchema = object({ name: nameSchema });

/** An `id` of `null` creates the document. */
const saveSchema = createMutationSchema({ id: idSchema.nullable().defined() });

export const settingsRequestSchemas = {
  getServerTime: object({}),
  /** Changes only the fields present, so concurrent edits of different settings all apply. */
  updateSettings: createMutationSchema({
    voucherValueCents: voucherValueCentsSchema,
    cutoffTime: campusTimeSchema.optional(),
    mealWindow: mealWindowSchema.optional().default(undefined),
    addedClosedRange: closedRangeSchema.optional().default(undefined),
    removedClosedRange: closedRangeSchema.optional().default(undefined),
    isCardAdmissionEnabled: boolean(),
    voucherReplacesLunch: boolean(),
    isMonthEndExpiryEnabled: boolean(),
  }),
  saveDiningPlan: saveSchema.concat(diningPlanSchema),
  deleteDiningPlan: createMutationSchema({ id: idSchema }),
  saveResidence: saveSchema.concat(residenceSchema),
  deleteResidence: createMutationSchema({ id: idSchema }),
};

export interface SettingsResponses {
  getServerTime: { now: EpochMs };
  updateSettings: EmptyResponse;
  saveDiningPlan: { diningPlan: DiningPlan };
  deleteDiningPlan: EmptyResponse;
  saveResidence: { residence: Residence };
  deleteResidence: EmptyResponse;
}
