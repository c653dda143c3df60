import type { Home } from '../../types/home';
import { apiClient } from '../core/apiClient';

export async function getHome(signal: AbortSignal): Promise<Home> {
  const { data } = await apiClient.get<Home>('/home', { signal });
  return data;
}
