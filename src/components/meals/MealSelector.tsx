import { getTimeRange, type Meal, type MealWindow } from '@skaftin/domain/campus';
import type { CampusDate } from '@skaftin/domain/campusTime';
import { OptionCard } from '../ui/OptionCard';
import { OptionCardRow } from '../ui/OptionCardRow';
import { formatTimeRange, MEAL_ICONS, MEAL_LABELS } from './mealLabels';

interface MealSelectorProps {
  mealWindows: MealWindow[];
  today: CampusDate;
  selectedMeal: Meal;
  onSelect: (meal: Meal) => void;
}

export function MealSelector({ mealWindows, today, selectedMeal, onSelect }: MealSelectorProps) {
  return (
    <OptionCardRow role="radiogroup" label="Meal">
      {mealWindows.map((window) => (
        <OptionCard
          key={window.meal}
          icon={MEAL_ICONS[window.meal]}
          label={MEAL_LABELS[window.meal]}
          caption={formatTimeRange(getTimeRange(window, today))}
          isSelected={window.meal === selectedMeal}
          onPress={() => onSelect(window.meal)}
        />
      ))}
    </OptionCardRow>
  );
}
