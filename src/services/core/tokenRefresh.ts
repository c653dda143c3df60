import { useSessionStore } from '../../store/session.store';
import type { Session } from '../../types/member';
import { ApiError } from './apiError';
import { publicClient } from './publicClient';
import { endSession, saveSession } from './session';

// Any other failure, including 429 and 5xx, says nothing about the refresh token and keeps the session.
const REFUSAL_STATUSES = [401, 403];

const pendingRefreshes = new Map<string, Promise<void>>();

function isCurrentRefreshToken(refreshToken: string): boolean {
  return useSessionStore.getState().session?.refreshToken === refreshToken;
}

async function exchangeRefreshToken(refreshToken: string): Promise<void> {
  try {
    const { data } = await publicClient.post<Session>('/auth/refresh', { refreshToken });
    if (isCurrentRefreshToken(refreshToken)) {
      await saveSession(data);
    }
  } catch (error) {
    const isRefused = error instanceof ApiError && REFUSAL_STATUSES.includes(error.status ?? 0);
    if (isRefused && isCurrentRefreshToken(refreshToken)) {
      await endSession('expired');
    }
    throw error;
  }
}

function refreshSessionOnce(refreshToken: string): Promise<void> {
  const refresh =
    pendingRefreshes.get(refreshToken) ??
    exchangeRefreshToken(refreshToken).finally(() => pendingRefreshes.delete(refreshToken));
  pendingRefreshes.set(refreshToken, refresh);
  return refresh;
}

function getMemberSession(memberId: string): Session | undefined {
  const { session } = useSessionStore.getState();
  return session?.member.id === memberId ? session : undefined;
}

/**
 * Returns the successor of an access token that the server rejected; concurrent callers share one refresh.
 * Returns undefined when that member is no longer signed in, so a request is never repeated as another member.
 */
export async function renewAccessToken(rejected: {
  memberId: string;
  accessToken: string;
}): Promise<string | undefined> {
  const session = getMemberSession(rejected.memberId);
  if (session?.accessToken === rejected.accessToken) {
    await refreshSessionOnce(session.refreshToken);
  }
  return getMemberSession(rejected.memberId)?.accessToken;
}
