import { findClosedRange, type Settings } from '@skaftin/domain/campus';
import type { CampusDate } from '@skaftin/domain/campusTime';
import { Banner } from '../ui/Banner';
import { formatReopening } from './mealStatus';

interface ClosedBannerProps {
  settings: Settings;
  today: CampusDate;
}

/** Renders only on a closed date. */
export function ClosedBanner({ settings, today }: ClosedBannerProps) {
  const closedRange = findClosedRange(settings, today);
  if (!closedRange) return null;
  return (
    <Banner
      icon="calendar-outline"
      title={`Dining is closed: ${closedRange.name}`}
      message={`${formatReopening(settings, today)}.`}
    />
  );
}
