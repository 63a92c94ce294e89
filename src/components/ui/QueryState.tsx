import type { ReactNode } from 'react';

import type { QueryResult } from '@/src/hooks/data/queryResult';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** Defaults to a `ListSkeleton`. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data takes precedence over an error, so a failed refresh keeps the last result on screen. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.errorMessage === null) return skeleton;
  return <ErrorState message={query.errorMessage} onRetry={() => query.retry()} />;
}
