import { create } from 'zustand';
import { getErrorMessage } from '../services/core/apiError';

interface ToastMessage {
  id: number;
  message: string;
  tone: 'success' | 'error' | 'neutral';
  action?: { label: string; onPress: () => void };
}

export const useCurrentToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

let lastToastId = 0;

/** Replaces the visible toast, if there is one. */
export function showToast(message: string, options: Partial<Pick<ToastMessage, 'tone' | 'action'>> = {}): void {
  lastToastId += 1;
  useCurrentToastStore.setState({ toast: { id: lastToastId, message, tone: 'success', ...options } });
}

export function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}

export function dismissToast(): void {
  useCurrentToastStore.setState({ toast: null });
}
