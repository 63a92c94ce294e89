import { isReplacedByVoucher } from '@skaftin/domain/admissions';
import {
  findClosedRange,
  getTimeRange,
  includesMeal,
  isWindowOpen,
  type MealWindow,
} from '@skaftin/domain/campus';
import { getCampusDateTime } from '@skaftin/domain/campusTime';
import type { ColorRole } from '@/constants/theme';
import type { StudentDay } from '@/src/hooks/vouchers/useStudentDay';
import type { IconName } from '../ui/Icon';
import { OptionCard } from '../ui/OptionCard';
import { OptionCardRow } from '../ui/OptionCardRow';
import { SectionTitle } from '../ui/SectionTitle';
import { formatTimeRange, MEAL_ICONS, MEAL_LABELS } from './mealLabels';

interface TodaysMealsProps {
  day: StudentDay;
  mealWindows: MealWindow[];
}

interface MealState {
  caption: string;
  icon?: IconName;
  iconColor?: ColorRole;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function TodaysMeals({ day, mealWindows }: TodaysMealsProps) {
  return (
    <>
      <SectionTitle title="Today's meals" />
      <OptionCardRow>
        {mealWindows.map((window) => (
          <OptionCard
            key={window.meal}
            icon={MEAL_ICONS[window.meal]}
            label={MEAL_LABELS[window.meal]}
            {...getMealState(window, day)}
          />
        ))}
      </OptionCardRow>
    </>
  );
}

function getMealState(window: MealWindow, day: StudentDay): MealState {
  const { settings, dateTime, diningPlan, voucher, admissions } = day;
  const admission = admissions.find(({ meal }) => meal === window.meal);
  if (admission) {
    const { time } = getCampusDateTime(admission.createdAt, settings.timezone);
    return { icon: 'checkmark-circle', iconColor: 'success', caption: `Eaten ${time}` };
  }
  if (findClosedRange(settings, dateTime.date)) return { caption: 'Closed', isDisabled: true };
  if (!includesMeal(diningPlan, window.meal, dateTime.date)) {
    return { caption: 'Not in plan', isDisabled: true };
  }
  if (isReplacedByVoucher(window.meal, settings, voucher)) {
    return { icon: 'ticket-outline', caption: 'Voucher', isDisabled: true };
  }
  return {
    caption: formatTimeRange(getTimeRange(window, dateTime.date)),
    isSelected: isWindowOpen(window, dateTime),
  };
}
