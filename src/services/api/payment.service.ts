import type { Page } from '../../types/api';
import type { PaymentMethod } from '../../types/checkout';
import { apiClient } from '../core/apiClient';

export async function listPaymentMethods(signal?: AbortSignal): Promise<PaymentMethod[]> {
  const { data } = await apiClient.get<Page<PaymentMethod>>('/payment-methods', { signal });
  return data.items;
}
