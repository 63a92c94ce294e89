import type { LatestReconciliation } from '@skaftin/domain/callables/reports';
import { Banner } from '../ui/Banner';
import { getReconciliationStatus } from './reconciliationStatus';

interface ReconciliationBannerProps {
  latest: LatestReconciliation;
  onOpen: () => void;
}

/** Renders only for a mismatch or an overdue check. */
export function ReconciliationBanner({ latest, onOpen }: ReconciliationBannerProps) {
  const { tone, title } = getReconciliationStatus(latest);
  if (tone !== 'error' && tone !== 'warning') return null;
  return (
    <Banner
      tone={tone}
      message={title}
      action={{ label: 'See the nightly check', onPress: onOpen }}
    />
  );
}
