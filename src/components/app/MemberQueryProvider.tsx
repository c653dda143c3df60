import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createQueryClient } from '../../services/core/queryClient';
import { createPersistOptions } from '../../services/core/queryPersistence';

interface MemberQueryProviderProps {
  /** Must also be this element's `key`, so that each member gets a new cache. */
  memberId: string | undefined;
  children: ReactNode;
}

export function MemberQueryProvider({ memberId, children }: MemberQueryProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => (memberId === undefined ? undefined : createPersistOptions(memberId)));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!persistOptions) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
