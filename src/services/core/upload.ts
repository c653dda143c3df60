import { apiClient } from './apiClient';

// A 10 MB document needs more than the default timeout on a mobile network.
const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  method?: 'post' | 'put';
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export async function uploadForm<Reply>(path: string, form: FormData, options: UploadOptions = {}): Promise<Reply> {
  const { method = 'post', onProgress, signal } = options;
  const { data } = await apiClient.request<Reply>({
    url: path,
    method,
    data: form,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,

    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
  return data;
}
