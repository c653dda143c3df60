import type { ApiBody, ApiResponse } from '../../types/api';
import type { Member, Session } from '../../types/member';
import { apiClient } from '../core/apiClient';
import { publicClient } from '../core/publicClient';

export async function listTimeZones(signal?: AbortSignal): Promise<string[]> {
  const { data } = await publicClient.get<ApiResponse<'listTimeZones'>>('/time-zones', { signal });
  return data.items;
}

export async function requestSignUp(signUp: ApiBody<'requestSignUp'>): Promise<void> {
  await publicClient.post('/sign-ups', signUp);
}

export async function previewSignUp(token: string): Promise<ApiResponse<'previewSignUp'>> {
  const { data } = await publicClient.post<ApiResponse<'previewSignUp'>>('/sign-ups/preview', { token });
  return data;
}

export async function completeSignUp(body: ApiBody<'completeSignUp'>): Promise<Session> {
  const { data } = await publicClient.post<Session>('/sign-ups/complete', body);
  return data;
}

export async function requestPasswordReset(body: ApiBody<'requestPasswordReset'>): Promise<void> {
  await publicClient.post('/password-resets', body);
}

export async function previewPasswordReset(token: string): Promise<ApiResponse<'previewPasswordReset'>> {
  const { data } = await publicClient.post<ApiResponse<'previewPasswordReset'>>('/password-resets/preview', { token });
  return data;
}

/** Returns null for a user without a business. */
export async function completePasswordReset(body: ApiBody<'completePasswordReset'>): Promise<Session | null> {
  const { data } = await publicClient.post<ApiResponse<'completePasswordReset'>>('/password-resets/complete', body);
  return data.session;
}

export async function updateProfile(profile: ApiBody<'updateProfile'>): Promise<Member> {
  const { data } = await apiClient.patch<Member>('/me', profile);
  return data;
}

export async function changePassword(body: ApiBody<'changePassword'>): Promise<void> {
  await apiClient.put('/me/password', body);
}

export async function deleteAccount(body: ApiBody<'deleteAccount'>): Promise<void> {
  await apiClient.post('/me/delete', body);
}

export async function deleteUser(credentials: ApiBody<'deleteUser'>): Promise<void> {
  await publicClient.post('/users/delete', credentials);
}

export async function updateBusinessProfile(profile: ApiBody<'updateBusinessProfile'>): Promise<Member> {
  const { data } = await apiClient.put<Member>('/business', profile);
  return data;
}

export async function closeBusiness(body: ApiBody<'closeBusiness'>): Promise<void> {
  await apiClient.post('/business/close', body);
}
