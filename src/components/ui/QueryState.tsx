import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface QueryStateProps<T> {
  /** `data` is `undefined` until the first result arrives. */
  query: { data: T | undefined; errorMessage: string | null; retry(): void };
  /** Defaults to a `ListSkeleton`. */
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** Data takes precedence over an error, so a failed refresh keeps the last result on screen. */
export function QueryState<T>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryStateProps<T>) {
  if (query.data !== undefined) return children(query.data);
  if (query.errorMessage === null) return skeleton;
  return <ErrorState message={query.errorMessage} onRetry={() => query.retry()} />;
}
