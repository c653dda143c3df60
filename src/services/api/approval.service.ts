import type { ApiResponse } from '../../types/api';
import { apiClient } from '../core/apiClient';

export async function countWaitingApprovals(signal?: AbortSignal): Promise<number> {
  const { data } = await apiClient.get<ApiResponse<'countApprovals'>>('/approvals/count', { signal });
  return data.waitingCount;
}
