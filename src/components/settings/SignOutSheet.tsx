import type { ReactElement } from 'react';
import { useQueuedScans } from '../../hooks/receiving/useQueuedScans';
import { signOut } from '../../services/core/session';
import { formatCount } from '../../utils/text';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { Notice } from '../shared/Notice';
import type { SheetProps } from '../shared/SheetPanel';

export function SignOutSheet(visibility: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const scanCount = useQueuedScans().length;
  return (
    <ConfirmSheet
      {...visibility}
      title="Sign out?"
      message="Saved orders and invoices are removed from this phone. They stay in your account."
      confirmLabel={scanCount > 0 ? 'Discard scans and sign out' : 'Sign out'}
      isDestructive
      onConfirm={() => void signOut()}
    >
      {scanCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(scanCount, 'scan')} not confirmed yet`}
          message="Signing out discards your scans, and those deliveries won't be marked as received."
        />
      )}
    </ConfirmSheet>
  );
}
