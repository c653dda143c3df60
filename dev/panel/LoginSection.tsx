import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../testLogins';
import { ActionButton } from './ActionButton';
import type { PreviewBridge } from './previewBridge';

export function LoginSection({ bridge }: { bridge: PreviewBridge }): ReactElement {
  return (
    <section aria-label="Sign in as">
      <h2>Sign in as</h2>
      <div className="row">
        {TEST_LOGINS.map(({ email, description }) => (
          <ActionButton key={email} label={email} title={description} onClick={() => bridge.signInTestUser(email)} />
        ))}
      </div>
    </section>
  );
}
