import type { Page } from '../../types/api';
import type { CostCentre } from '../../types/checkout';
import { apiClient } from '../core/apiClient';

export async function listCostCentres(signal?: AbortSignal): Promise<CostCentre[]> {
  const { data } = await apiClient.get<Page<CostCentre>>('/cost-centres', { signal });
  return data.items;
}
