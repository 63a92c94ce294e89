import type { ClosedRange, DiningPlan, MealWindow, Residence } from '@skaftin/domain/campus';
import { Stack } from '../../navigation/stack';
import { CalendarScreen } from './calendar-screen';
import { DiningPlansScreen } from './dining-plans-screen';
import { EditClosedRangeScreen } from './edit-closed-range-screen';
import { EditCutoffScreen } from './edit-cutoff-screen';
import { EditDiningPlanScreen } from './edit-dining-plan-screen';
import { EditMealWindowScreen } from './edit-meal-window-screen';
import { EditResidenceScreen } from './edit-residence-screen';
import { EditVoucherValueScreen } from './edit-voucher-value-screen';
import { ResidencesScreen } from './residences-screen';

/** An edit route creates a new item when its optional parameter is absent. */
export type SettingsParamList = {
  EditVoucherValue: undefined;
  EditCutoff: undefined;
  EditMealWindow: { window: MealWindow };
  Calendar: undefined;
  EditClosedRange: { range?: ClosedRange };
  DiningPlans: undefined;
  EditDiningPlan: { plan?: DiningPlan };
  Residences: undefined;
  EditResidence: { residence?: Residence };
};

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="EditVoucherValue" component={EditVoucherValueScreen} />
    <Stack.Screen name="EditCutoff" component={EditCutoffScreen} />
    <Stack.Screen name="EditMealWindow" component={EditMealWindowScreen} />
    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="EditClosedRange" component={EditClosedRangeScreen} />
    <Stack.Screen name="DiningPlans" component={DiningPlansScreen} />
    <Stack.Screen name="EditDiningPlan" component={EditDiningPlanScreen} />
    <Stack.Screen name="Residences" component={ResidencesScreen} />
    <Stack.Screen name="EditResidence" component={EditResidenceScreen} />
  </Stack.Group>
);
