import type { ApiBody } from '../../types/api';
import type { Member, Session } from '../../types/member';
import { apiClient } from '../core/apiClient';
import { publicClient } from '../core/publicClient';

export async function createSession(credentials: ApiBody<'signIn'>): Promise<Session> {
  const { data } = await publicClient.post<Session>('/auth/login', credentials);
  return data;
}

export async function getCurrentMember(signal?: AbortSignal): Promise<Member> {
  const { data } = await apiClient.get<Member>('/me', { signal });
  return data;
}
