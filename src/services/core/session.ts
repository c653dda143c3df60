import { clearPendingChanges } from '../../store/pendingQuantities.store';
import { usePreferencesStore } from '../../store/preferences.store';
import { useSessionStore, type SignOutReason } from '../../store/session.store';
import { dismissToast } from '../../store/toast.store';
import type { Member, Session } from '../../types/member';
import { setDeploymentCurrency } from '../../utils/money';
import { deviceStorage } from './deviceStorage';
import { publicClient } from './publicClient';
import { clearPersistedQueries } from './queryPersistence';
import { getRuntime } from './runtime';

const MEMBER_STORAGE_KEY = 'member';

function publishSession(session: Session): void {
  setDeploymentCurrency(session.member.business.currency);
  useSessionStore.setState({ session, signOutReason: null });
}

/** Loads the stored session without a request, so that a cold start works offline. */
export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ session: null, signOutReason: null });
  const [tokens, memberJson] = await Promise.all([
    getRuntime().device.tokenStorage.getTokens(),
    deviceStorage.getItem(MEMBER_STORAGE_KEY),
  ]);
  // Tokens without a member are not a session: they outlived an uninstall, or wait for `revokeEndedSession`.
  if (tokens && memberJson) {
    publishSession({ ...tokens, member: JSON.parse(memberJson) });
  }
}

export async function saveSession(session: Session): Promise<void> {
  const { accessToken, refreshToken, member } = session;
  publishSession(session);
  await Promise.all([
    getRuntime().device.tokenStorage.saveTokens({ accessToken, refreshToken }),
    deviceStorage.setItem(MEMBER_STORAGE_KEY, JSON.stringify(member)),
  ]);
}

/** Replaces the signed-in member's record. A record of any other member is ignored. */
export async function saveMember(member: Member): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.member.id === member.id) {
    publishSession({ ...session, member });
    await deviceStorage.setItem(MEMBER_STORAGE_KEY, JSON.stringify(member));
  }
}

/**
 * Ends on the server a session that has ended on the device, which also stops its pushes. Its tokens stay in the
 * keychain until that succeeds, so a sign-out without a network is completed by a later call.
 */
export async function revokeEndedSession(): Promise<void> {
  const { tokenStorage } = getRuntime().device;
  const isSignedOut = (): boolean => useSessionStore.getState().session === null;
  try {
    const tokens = await tokenStorage.getTokens();
    if (!tokens || !isSignedOut()) {
      return;
    }
    await publicClient.post('/auth/logout', { refreshToken: tokens.refreshToken });
    if (isSignedOut()) {
      await tokenStorage.clearTokens();
    }
  } catch {
    // The next start or reconnect tries again.
  }
}

/** Removes the session, the member's cache and their downloaded invoices from the device. */
export async function endSession(signOutReason: SignOutReason): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) {
    return;
  }
  const { files } = getRuntime().device;
  useSessionStore.setState({ session: null, signOutReason });
  usePreferencesStore.getState().clearMemberPreferences();
  clearPendingChanges();
  // A toast can name an order, and its Undo would act as the next member.
  dismissToast();
  await Promise.all([
    deviceStorage.removeItem(MEMBER_STORAGE_KEY),
    clearPersistedQueries(),
    files.clearFiles(session.member.id),
  ]);
  void revokeEndedSession();
}

/** Signs out at once, also offline. */
export function signOut(): Promise<void> {
  return endSession('requested');
}

/** Signs in with the reply of a login, a verification or an accepted invite. Another member is signed out first. */
export async function startSession(session: Session): Promise<void> {
  if (useSessionStore.getState().session?.member.id !== session.member.id) {
    await signOut();
    await revokeEndedSession();
  }
  await saveSession(session);
}
