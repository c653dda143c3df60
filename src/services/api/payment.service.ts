import type { Page } from '../../types/api';
import type { PaymentMethod } from '../../types/checkout';
import type { LedgerEntry } from '../../types/finance';
import { apiClient } from '../core/apiClient';

export async function listPaymentMethods(signal?: AbortSignal): Promise<PaymentMethod[]> {
  const { data } = await apiClient.get<Page<PaymentMethod>>('/payment-methods', { signal });
  return data.items;
}

export async function listLedgerEntries(cursor: string | undefined, signal?: AbortSignal): Promise<Page<LedgerEntry>> {
  const { data } = await apiClient.get<Page<LedgerEntry>>('/ledger-entries', { params: { cursor }, signal });
  return data;
}
