import { create } from 'zustand';
import type { Session } from '../types/member';

/** `expired` means that the server refused the refresh token. */
export type SignOutReason = 'requested' | 'expired';

interface SessionState {
  session: Session | null;
  signOutReason: SignOutReason | null;
}

/** Written only by `services/core/session.ts`, which also keeps the keychain in step. */
export const useSessionStore = create<SessionState>(() => ({ session: null, signOutReason: null }));
