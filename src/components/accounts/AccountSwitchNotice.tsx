import type { ReactElement } from 'react';
import { useSessionStore } from '../../store/session.store';
import { Notice } from '../shared/Notice';

/** Warns when a link for `email` would replace another member's session. */
export function AccountSwitchNotice({ email }: { email: string }): ReactElement | null {
  const signedInEmail = useSessionStore(state => state.session?.member.email);
  if (signedInEmail === undefined || signedInEmail === email) {
    return null;
  }
  return <Notice tone="warning" message={`You're signed in as ${signedInEmail}. Continuing signs that account out.`} />;
}
