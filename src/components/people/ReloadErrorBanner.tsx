import type { QueryResult } from '@/src/hooks/data/queryResult';
import { OfflineBanner } from '../connection/OfflineBanner';
import { Banner } from '../ui/Banner';

interface ReloadErrorBannerProps {
  query: QueryResult<unknown>;
  isOnline: boolean;
}

/** Marks loaded data that may be out of date. `QueryState` covers a first load that fails. */
export function ReloadErrorBanner({ query, isOnline }: ReloadErrorBannerProps) {
  if (query.data === undefined) return null;
  if (!isOnline) return <OfflineBanner />;
  if (query.errorMessage === null) return null;
  const action = { label: 'Try again', onPress: () => query.retry() };
  return <Banner tone="warning" message={query.errorMessage} action={action} />;
}
