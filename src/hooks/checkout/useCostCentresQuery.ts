import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listCostCentres } from '../../services/api/costCentre.service';
import type { CostCentre } from '../../types/checkout';

export const COST_CENTRES_QUERY_KEY = ['costCentres'] as const;

export function useCostCentresQuery(): UseQueryResult<CostCentre[]> {
  return useQuery({ queryKey: COST_CENTRES_QUERY_KEY, queryFn: ({ signal }) => listCostCentres(signal) });
}
