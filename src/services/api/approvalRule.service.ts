import type { Page } from '../../types/api';
import type { ApprovalRule, ApprovalRuleInput, Approver } from '../../types/governance';
import { apiClient } from '../core/apiClient';

export async function listApprovalRules(signal?: AbortSignal): Promise<ApprovalRule[]> {
  const { data } = await apiClient.get<Page<ApprovalRule>>('/approval-rules', { signal });
  return data.items;
}

export async function listApprovers(signal?: AbortSignal): Promise<Approver[]> {
  const { data } = await apiClient.get<Page<Approver>>('/approvers', { signal });
  return data.items;
}

export async function saveApprovalRule(input: ApprovalRuleInput, id?: string): Promise<void> {
  await (id ? apiClient.put(`/approval-rules/${id}`, input) : apiClient.post('/approval-rules', input));
}

export async function deleteApprovalRule(id: string): Promise<void> {
  await apiClient.delete(`/approval-rules/${id}`);
}
