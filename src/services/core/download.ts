import { useSessionStore } from '../../store/session.store';
import { DownloadError, type LocalFile, type StoredFileKey } from '../device/fileStore';
import { ApiError, createOfflineError } from './apiError';
import { isNetworkAvailable, probeServer } from './connectivity';
import { resolveFileUrl } from './fileUrl';
import { getRuntime } from './runtime';
import { renewAccessToken } from './tokenRefresh';

type FileName = Omit<StoredFileKey, 'memberId'>;

async function downloadWithRenewal(url: string, key: StoredFileKey, accessToken: string): Promise<LocalFile> {
  const { files } = getRuntime().device;
  try {
    return await files.downloadFile({ ...key, url, accessToken });
  } catch (error) {
    const isExpired = error instanceof DownloadError && error.status === 401;
    const renewedToken = isExpired ? await renewAccessToken({ memberId: key.memberId, accessToken }) : undefined;
    if (!renewedToken) {
      throw error;
    }
    return files.downloadFile({ ...key, url, accessToken: renewedToken });
  }
}

/** Downloads an API path into the member's directory. Rejects with `ApiError`, as `apiClient` does. */
export async function downloadMemberFile(path: string, fileName: FileName): Promise<LocalFile> {
  const { session } = useSessionStore.getState();
  if (!session) {
    throw new Error(`Download without a session: path=${path}`);
  }
  if (!isNetworkAvailable()) {
    throw createOfflineError();
  }
  try {
    const key = { ...fileName, memberId: session.member.id };
    return await downloadWithRenewal(resolveFileUrl(path), key, session.accessToken);
  } catch (error) {
    if (!(error instanceof DownloadError)) {
      throw error;
    }
    if (error.status === null) {
      void probeServer();
      throw createOfflineError();
    }
    const message = "The file couldn't be downloaded. Please try again.";
    throw new ApiError({ code: 'download_failed', message, status: error.status });
  }
}
