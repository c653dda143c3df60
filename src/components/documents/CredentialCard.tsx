import type { ReactElement } from 'react';
import { useMember } from '../../hooks/core/useMember';
import { revokeCredential, withdrawSubmission } from '../../services/api/submission.service';
import type { Credential } from '../../types/finance';
import { isSubmissionActive } from './isSubmissionActive';
import { SubmissionCard, type SubmissionRemoval } from './SubmissionCard';

function createWithdrawal(credential: Credential): SubmissionRemoval {
  const removeSubmission = (): Promise<void> => withdrawSubmission('credentials', credential.id);
  return isSubmissionActive(credential)
    ? {
        label: 'Withdraw',
        message: "Its document is deleted, and it won't count for products that need it.",
        removeSubmission,
      }
    : { label: 'Remove', message: 'It leaves this list, and its document is deleted.', removeSubmission };
}

function createRevocation(credential: Credential): SubmissionRemoval | undefined {
  if (!isSubmissionActive(credential)) {
    return undefined;
  }
  const message = `${credential.memberName} won't be able to buy the products that need it. We'll let them know.`;
  return { label: 'Revoke', message, removeSubmission: () => revokeCredential(credential.id) };
}

export function CredentialCard({ credential }: { credential: Credential }): ReactElement {
  const isOwn = credential.memberId === useMember().id;
  return (
    <SubmissionCard
      resource="credentials"
      submission={credential}
      title={credential.typeLabel}
      ownerName={isOwn ? undefined : credential.memberName}
      removal={isOwn ? createWithdrawal(credential) : createRevocation(credential)}
    />
  );
}
