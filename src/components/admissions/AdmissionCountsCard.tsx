import type { ReactNode } from 'react';
import { MEALS, type Meal } from '@skaftin/domain/campus';
import { formatCount } from '@skaftin/domain/money';
import { MEAL_LABELS } from '../meals/mealLabels';
import { GradientCard } from '../ui/GradientCard';

interface AdmissionCountsCardProps {
  counts: Record<Meal, number> | undefined;
  /** Why `counts` is missing. With `null`, they are still loading. */
  missingReason: string | null;
  lastUpdatedText: string | null;
  children: ReactNode;
}

export function AdmissionCountsCard({
  counts,
  missingReason,
  lastUpdatedText,
  children,
}: AdmissionCountsCardProps) {
  return (
    <GradientCard
      testID="admission-counts"
      label="Admitted today"
      lastUpdatedText={lastUpdatedText}
      value={counts && formatCount(MEALS.reduce((total, meal) => total + counts[meal], 0))}
      caption={
        counts &&
        MEALS.map((meal) => `${MEAL_LABELS[meal]} ${formatCount(counts[meal])}`).join(' · ')
      }
      missingReason={missingReason}
    >
      {children}
    </GradientCard>
  );
}
