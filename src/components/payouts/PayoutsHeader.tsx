import type { QueryResult } from '@/src/hooks/data/queryResult';
import { OfflineBanner } from '../connection/OfflineBanner';
import { Banner } from '../ui/Banner';
import { NavigationHeader } from '../ui/NavigationHeader';

interface PayoutsHeaderProps {
  title: string;
  query: QueryResult<unknown>;
  isOnline: boolean;
  onBack: () => void;
}

/** Warns when the amounts on screen could not be refreshed. */
export function PayoutsHeader({ title, query, isOnline, onBack }: PayoutsHeaderProps) {
  const refreshError = query.data === undefined ? null : query.errorMessage;
  return (
    <>
      <NavigationHeader title={title} onBack={onBack} />
      {!isOnline && <OfflineBanner />}
      {isOnline && refreshError && (
        <Banner
          tone="error"
          message={refreshError}
          action={{ label: 'Try again', onPress: query.retry }}
        />
      )}
    </>
  );
}
