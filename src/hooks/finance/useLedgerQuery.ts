import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listLedgerEntries } from '../../services/api/payment.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import type { Page } from '../../types/api';
import type { LedgerEntry } from '../../types/finance';

export function useLedgerQuery(): UseInfiniteQueryResult<InfiniteData<Page<LedgerEntry>>> {
  return useInfiniteQuery({
    queryKey: ['ledgerEntries'],
    queryFn: ({ pageParam, signal }) => listLedgerEntries(pageParam, signal),
    ...KEYSET_PAGING,
    staleTime: 0,
  });
}
