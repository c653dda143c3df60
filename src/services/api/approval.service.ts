import type { ApiQuery, ApiResponse, Page } from '../../types/api';
import type { Approval, ApprovalDetail } from '../../types/governance';
import type { Order } from '../../types/orders';
import { apiClient } from '../core/apiClient';

export async function countWaitingApprovals(signal?: AbortSignal): Promise<number> {
  const { data } = await apiClient.get<ApiResponse<'countApprovals'>>('/approvals/count', { signal });
  return data.waitingCount;
}

export async function listApprovals(params: ApiQuery<'listApprovals'>, signal?: AbortSignal): Promise<Page<Approval>> {
  const { data } = await apiClient.get<Page<Approval>>('/approvals', { params, signal });
  return data;
}

export async function getApproval(orderId: string, signal?: AbortSignal): Promise<ApprovalDetail> {
  const { data } = await apiClient.get<ApprovalDetail>(`/approvals/${encodeURIComponent(orderId)}`, { signal });
  return data;
}

export async function decideOrder(orderId: string, decision: 'approve' | 'reject', note?: string): Promise<Order> {
  const { data } = await apiClient.post<Order>(`/orders/${orderId}/${decision}`, { note });
  return data;
}
