import type { ReactElement, ReactNode } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { OfflineState } from './OfflineState';

export interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  isCompact?: boolean;
  /** Omit it where the caller renders the data itself and needs only the other states. */
  children?: (data: Data) => ReactNode;
}

/** Renders a query's data whenever there is any, even stale; otherwise its offline, failed or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isCompact,
  children,
}: QueryViewProps<Data>): ReactElement {
  const isOffline = useIsOffline();
  if (query.data !== undefined) {
    return <>{children?.(query.data)}</>;
  }
  if (isOffline) {
    return <OfflineState isCompact={isCompact} />;
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} isCompact={isCompact} />;
  }
  return <>{skeleton}</>;
}
