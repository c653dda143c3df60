import type { Scan } from '../../store/scanQueue.store';
import type { ApiBody } from '../../types/api';
import type { RecordedReceipt, ScanMatch } from '../../types/orders';
import { apiClient } from '../core/apiClient';

export async function matchScan({ value, symbology }: Scan): Promise<ScanMatch> {
  const { data } = await apiClient.get<ScanMatch>('/shipments/by-code', { params: { code: value, symbology } });
  return data;
}

export async function recordReceipt(body: ApiBody<'recordReceipt'>, idempotencyKey: string): Promise<RecordedReceipt> {
  const { data } = await apiClient.post<RecordedReceipt>('/receipts', body, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return data;
}
