import type { ReactElement } from 'react';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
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

interface CredentialCardProps {
  credential: Credential;
  /** All listed credentials, one of which may have replaced a rejected one. */
  credentials: Credential[];
}

export function CredentialCard({ credential, credentials }: CredentialCardProps): ReactElement {
  const navigation = useAppNavigation();
  const isOwn = credential.memberId === useMember().id;
  const isReplaced = credentials.some(
    other => other.memberId === credential.memberId && other.type === credential.type && isSubmissionActive(other),
  );
  return (
    <SubmissionCard
      resource="credentials"
      submission={credential}
      title={credential.typeLabel}
      ownerName={isOwn ? undefined : credential.memberName}
      removal={isOwn ? createWithdrawal(credential) : createRevocation(credential)}
      onUploadAgain={
        isOwn && !isReplaced ? () => navigation.navigate('CredentialForm', { type: credential.type }) : undefined
      }
    />
  );
}
