import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listApprovalRules, listApprovers } from '../../services/api/approvalRule.service';
import { listPolicies } from '../../services/api/policy.service';
import { invalidateServerQueries } from '../../services/core/queryClient';
import type { ApprovalRule, Approver, Policy } from '../../types/governance';

export function usePoliciesQuery(): UseQueryResult<Policy[]> {
  return useQuery({ queryKey: ['policies'], queryFn: ({ signal }) => listPolicies(signal) });
}

// A change on the Team screen outdates the rules' approvers, so these two are read on every mount.

export function useApprovalRulesQuery(): UseQueryResult<ApprovalRule[]> {
  return useQuery({ queryKey: ['approvalRules'], queryFn: ({ signal }) => listApprovalRules(signal), staleTime: 0 });
}

export function useApproversQuery(): UseQueryResult<Approver[]> {
  return useQuery({ queryKey: ['approvers'], queryFn: ({ signal }) => listApprovers(signal), staleTime: 0 });
}

/** A policy, rule or cost centre shows in products, the cart, checkout, approvals and the dashboard. */
export function usePolicyMutation<Input>(
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => void invalidateServerQueries(queryClient) });
}
