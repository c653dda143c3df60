import type { Page } from '../../types/api';
import type { Address, AddressInput, Region } from '../../types/checkout';
import { apiClient } from '../core/apiClient';

export async function listAddresses(signal?: AbortSignal): Promise<Address[]> {
  const { data } = await apiClient.get<Page<Address>>('/addresses', { signal });
  return data.items;
}

export async function createAddress(input: AddressInput): Promise<Address> {
  const { data } = await apiClient.post<Address>('/addresses', input);
  return data;
}

export async function updateAddress(addressId: string, input: AddressInput): Promise<Address> {
  const { data } = await apiClient.put<Address>(`/addresses/${addressId}`, input);
  return data;
}

export async function archiveAddress(addressId: string): Promise<void> {
  await apiClient.delete(`/addresses/${addressId}`);
}

export async function listRegions(signal?: AbortSignal): Promise<Region[]> {
  const { data } = await apiClient.get<Page<Region>>('/regions', { signal });
  return data.items;
}
