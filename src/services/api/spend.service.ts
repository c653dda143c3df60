import type { Dashboard, Period } from '../../types/finance';
import { apiClient } from '../core/apiClient';
import { downloadMemberFile } from '../core/download';
import type { LocalFile } from '../device/fileStore';

export async function getDashboard(period: Period, signal?: AbortSignal): Promise<Dashboard> {
  const { data } = await apiClient.get<Dashboard>('/dashboard', { params: period, signal });
  return data;
}

export function downloadOrderLines({ from, to }: Period): Promise<LocalFile> {
  const fileName = { name: `order-lines-${from}-to-${to}.csv`, mimeType: 'text/csv' };
  return downloadMemberFile(`/exports/order-lines?from=${from}&to=${to}`, fileName);
}
