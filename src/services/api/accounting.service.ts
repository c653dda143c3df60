import type { ApiBody, ApiResponse } from '../../types/api';
import type { AccountingStatus } from '../../types/finance';
import { apiClient } from '../core/apiClient';

export type ConnectionTest = ApiResponse<'testAccountingConnection'>;

export async function getAccountingStatus(signal?: AbortSignal): Promise<AccountingStatus> {
  const { data } = await apiClient.get<AccountingStatus>('/accounting', { signal });
  return data;
}

export async function connectAccounting(settings: ApiBody<'connectAccounting'>): Promise<AccountingStatus> {
  const { data } = await apiClient.put<AccountingStatus>('/accounting/connection', settings);
  return data;
}

export async function disconnectAccounting(): Promise<void> {
  await apiClient.delete('/accounting/connection');
}

export async function testAccountingConnection(): Promise<ConnectionTest> {
  const { data } = await apiClient.post<ConnectionTest>('/accounting/connection/test');
  return data;
}

export async function retryAccountingSyncs(): Promise<AccountingStatus> {
  const { data } = await apiClient.post<AccountingStatus>('/accounting/retry');
  return data;
}
