import type { ReactNode } from 'react';
import { Banner } from '@/src/components/ui/Banner';
import type { QueryResult } from '@/src/hooks/data/queryResult';

interface SectionPlaceholderProps {
  query: QueryResult<unknown>;
  errorTitle: string;
  skeleton: ReactNode;
}

/** Replaces a section of Home until its `query` has loaded. */
export function SectionPlaceholder({ query, errorTitle, skeleton }: SectionPlaceholderProps) {
  if (query.errorMessage === null) return skeleton;
  return (
    <Banner
      tone="error"
      title={errorTitle}
      message={query.errorMessage}
      action={{ label: 'Try again', onPress: query.retry }}
    />
  );
}
