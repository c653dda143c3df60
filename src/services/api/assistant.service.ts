import type { ApiBody } from '../../types/api';
import type { AssistantReply } from '../../types/discovery';
import { apiClient } from '../core/apiClient';

export async function askAssistant(message: ApiBody<'askAssistant'>): Promise<AssistantReply> {
  const { data } = await apiClient.post<AssistantReply>('/assistant/messages', message);
  return data;
}
