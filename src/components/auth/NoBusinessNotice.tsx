import { useState, type ReactElement } from 'react';
import { useDeleteUserMutation } from '../../hooks/accounts/useAccountMutations';
import type { ApiBody } from '../../types/api';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { Notice } from '../shared/Notice';

interface NoBusinessNoticeProps {
  message: string;
  /** Those of the refused sign-in, which the server has verified. */
  credentials: ApiBody<'signIn'>;
  onDeleted: () => void;
}

/** A user without a business cannot reach Settings, so the refusal offers to delete their account. */
export function NoBusinessNotice({ message, credentials, onDeleted }: NoBusinessNoticeProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteUserMutation();
  return (
    <>
      <Notice
        tone="error"
        message={message}
        action={{ label: 'Delete this account', onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your account?"
        message={`This deletes ${credentials.email} with its profile, reviews, documents and private lists. Past orders and invoices stay in your former business's records. This can't be undone.`}
        confirmLabel="Delete my account"
        isDestructive
        mutation={deletion}
        onConfirm={() => deletion.mutate(credentials, { onSuccess: onDeleted })}
      />
    </>
  );
}
