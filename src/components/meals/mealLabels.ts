import type { Meal, TimeRange } from '@skaftin/domain/campus';
import type { IconName } from '../ui/Icon';

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
};

export const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: 'cafe-outline',
  lunch: 'sunny-outline',
  dinner: 'moon-outline',
};

export function formatTimeRange({ start, end }: TimeRange): string {
  return `${start}–${end}`;
}
