import type { Page } from '../../types/api';
import type { CostCentre } from '../../types/checkout';
import type { CostCentreInput } from '../../types/governance';
import { apiClient } from '../core/apiClient';

export async function listCostCentres(signal?: AbortSignal): Promise<CostCentre[]> {
  const { data } = await apiClient.get<Page<CostCentre>>('/cost-centres', { signal });
  return data.items;
}

export async function saveCostCentre(input: CostCentreInput, id?: string): Promise<void> {
  await (id ? apiClient.put(`/cost-centres/${id}`, input) : apiClient.post('/cost-centres', input));
}

export async function archiveCostCentre(id: string): Promise<void> {
  await apiClient.delete(`/cost-centres/${id}`);
}
