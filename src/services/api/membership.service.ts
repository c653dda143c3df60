import type { ApiBody } from '../../types/api';
import type { Membership } from '../../types/finance';
import { apiClient } from '../core/apiClient';

export async function getMembership(signal?: AbortSignal): Promise<Membership> {
  const { data } = await apiClient.get<Membership>('/membership', { signal });
  return data;
}

export async function submitPurchase({ store, purchaseToken }: ApiBody<'submitPurchase'>): Promise<Membership> {
  const { data } = await apiClient.post<Membership>('/membership/purchases', { store, purchaseToken });
  return data;
}
