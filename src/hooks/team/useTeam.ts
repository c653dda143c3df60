import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTeamMember, listTeamMembers } from '../../services/api/team.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import { invalidateServerQueries } from '../../services/core/queryClient';
import type { TeamMemberDetail, TeamPage } from '../../types/team';

export function useTeamQuery(searchText = ''): UseInfiniteQueryResult<InfiniteData<TeamPage>> {
  return useInfiniteQuery({
    ...KEYSET_PAGING,
    queryKey: ['team', 'list', searchText],
    queryFn: ({ pageParam, signal }) => listTeamMembers({ query: searchText, cursor: pageParam, limit: 50 }, signal),
    placeholderData: keepPreviousData,
  });
}

/** Never served from an earlier visit, since the form starts from this data. */
export function useTeamMemberQuery(memberId: string): UseQueryResult<TeamMemberDetail> {
  return useQuery({
    queryKey: ['team', 'member', memberId],
    queryFn: ({ signal }) => getTeamMember(memberId, signal),
    gcTime: 0,
  });
}

/** A team change can alter the caller's own roles, the approvers and the pending orders, so it refreshes every query. */
export function useTeamMutation<Result, Variables = void>(
  changeTeam: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: changeTeam, onSuccess: () => void invalidateServerQueries(queryClient) });
}
