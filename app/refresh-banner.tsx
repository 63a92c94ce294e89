import type { EpochMs } from '@skaftin/domain/campusTime';
import { StaleDataBanner } from '@/src/components/connection/StaleDataBanner';
import { Banner } from '@/src/components/ui/Banner';
import { useLastUpdatedText } from '@/src/hooks/campus/useLastUpdatedText';
import type { QueryResult } from '@/src/hooks/data/queryResult';
import { useIsOnline } from '@/src/hooks/data/useConnection';

interface RefreshBannerProps {
  query: QueryResult<unknown> & { receivedAt?: EpochMs | null };
}

/** Marks loaded data that could not be refreshed. `QueryState` covers a first load that fails. */
export function RefreshBanner({ query }: RefreshBannerProps) {
  const isOnline = useIsOnline();
  const { data, errorMessage, receivedAt = null } = query;
  const lastUpdatedText = useLastUpdatedText(receivedAt);

  if (data === undefined) return null;
  if (!isOnline) return <StaleDataBanner isOnline={false} lastUpdatedText={lastUpdatedText} />;
  if (errorMessage === null) return null;
  return (
    <Banner
      tone="warning"
      message={lastUpdatedText ? `Couldn't refresh · ${lastUpdatedText}` : errorMessage}
      action={{ label: 'Try again', onPress: query.retry }}
    />
  );
}
