import { useFormikContext } from 'formik';
import { MEALS, type DiningPlan, type Meal } from '@skaftin/domain/campus';
import { MEAL_ICONS, MEAL_LABELS } from '../meals/mealLabels';
import { FieldLayout } from '../ui/FieldLayout';
import { ListGroup } from '../ui/ListGroup';
import { OptionCard } from '../ui/OptionCard';
import { OptionCardRow } from '../ui/OptionCardRow';
import { SwitchRow } from '../ui/SwitchRow';

export function DiningPlanFields() {
  const { values, errors, setValues } = useFormikContext<Omit<DiningPlan, 'id'>>();
  const hasLunch = values.meals.includes('lunch');

  function handleMealPress(meal: Meal) {
    const isAdded = !values.meals.includes(meal);
    setValues({
      ...values,
      meals: isAdded ? [...values.meals, meal] : values.meals.filter((other) => other !== meal),
      lunchVoucherEligible: meal === 'lunch' ? isAdded : values.lunchVoucherEligible,
    });
  }

  return (
    <>
      <FieldLayout label="Meals" errorMessage={errors.meals?.toString()}>
        <OptionCardRow label="Meals">
          {MEALS.map((meal) => (
            <OptionCard
              key={meal}
              role="checkbox"
              icon={MEAL_ICONS[meal]}
              label={MEAL_LABELS[meal]}
              isSelected={values.meals.includes(meal)}
              onPress={() => handleMealPress(meal)}
            />
          ))}
        </OptionCardRow>
      </FieldLayout>
      <ListGroup>
        <SwitchRow
          title="Lunch vouchers"
          caption={hasLunch ? 'Students can get one voucher a day' : 'Add lunch to offer vouchers'}
          value={values.lunchVoucherEligible}
          isDisabled={!hasLunch}
          onChange={(lunchVoucherEligible) => setValues({ ...values, lunchVoucherEligible })}
        />
        <SwitchRow
          title="Weekdays only"
          caption="No meals or vouchers on weekends"
          value={values.isWeekdayOnly}
          onChange={(isWeekdayOnly) => setValues({ ...values, isWeekdayOnly })}
        />
      </ListGroup>
    </>
  );
}
