import type { ReactElement, ReactNode } from 'react';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { ScrollContent } from '../layout/ScrollContent';
import { QueryFallback, StaleDataNotice } from './QueryFallback';
import { isNotFound, type QueryState } from './queryState';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** One query's data as scrolling content, with every loading and failure state. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);
  if (query.currentData === undefined || isNotFound(query)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <ScrollContent refreshControl={refreshControl}>
      <StaleDataNotice query={query} />
      {children(query.currentData)}
    </ScrollContent>
  );
}
