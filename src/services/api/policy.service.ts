import type { Page } from '../../types/api';
import type { Policy, PolicyInput } from '../../types/governance';
import { apiClient } from '../core/apiClient';

export async function listPolicies(signal?: AbortSignal): Promise<Policy[]> {
  const { data } = await apiClient.get<Page<Policy>>('/policies', { signal });
  return data.items;
}

export async function savePolicy(input: PolicyInput, id?: string): Promise<void> {
  await (id ? apiClient.put(`/policies/${id}`, input) : apiClient.post('/policies', input));
}

export async function deletePolicy(id: string): Promise<void> {
  await apiClient.delete(`/policies/${id}`);
}
