import type { ApiBody, ApiQuery } from '../../types/api';
import type { Session } from '../../types/member';
import type { InvitePreview, MemberAccess, TeamMember, TeamMemberDetail, TeamPage } from '../../types/team';
import { apiClient } from '../core/apiClient';
import { publicClient } from '../core/publicClient';

export async function listTeamMembers(params: ApiQuery<'listTeamMembers'>, signal?: AbortSignal): Promise<TeamPage> {
  const { data } = await apiClient.get<TeamPage>('/team/members', { params, signal });
  return data;
}

export async function getTeamMember(memberId: string, signal?: AbortSignal): Promise<TeamMemberDetail> {
  const { data } = await apiClient.get<TeamMemberDetail>(`/team/members/${memberId}`, { signal });
  return data;
}

export async function updateMemberAccess(memberId: string, access: MemberAccess): Promise<TeamMember> {
  const { data } = await apiClient.put<TeamMember>(`/team/members/${memberId}`, access);
  return data;
}

export async function removeMember(memberId: string): Promise<void> {
  await apiClient.delete(`/team/members/${memberId}`);
}

export async function inviteMember(invite: ApiBody<'inviteMember'>): Promise<TeamMember> {
  const { data } = await apiClient.post<TeamMember>('/team/invites', invite);
  return data;
}

export async function resendInvite(memberId: string): Promise<TeamMember> {
  const { data } = await apiClient.post<TeamMember>(`/team/invites/${memberId}/resend`);
  return data;
}

export async function revokeInvite(memberId: string): Promise<void> {
  await apiClient.delete(`/team/invites/${memberId}`);
}

export async function previewInvite(token: string): Promise<InvitePreview> {
  const { data } = await publicClient.post<InvitePreview>('/invites/preview', { token });
  return data;
}

export async function acceptInvite(body: ApiBody<'acceptInvite'>): Promise<Session> {
  const { data } = await publicClient.post<Session>('/invites/accept', body);
  return data;
}
