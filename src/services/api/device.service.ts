import type { ApiBody } from '../../types/api';
import { apiClient } from '../core/apiClient';

export async function registerDevice(registration: ApiBody<'registerDevice'>): Promise<void> {
  await apiClient.put('/me/device', registration);
}
