import type { ReactElement } from 'react';
import type { PurchaseOutcome } from '../../hooks/finance/useMembership';
import { ApiError, isRefusal } from '../../services/core/apiError';
import { Notice } from '../shared/Notice';

const OUTCOME_MESSAGES: Partial<Record<PurchaseOutcome, string>> = {
  pending: 'The store is waiting for your payment. Once it has cleared, tap Restore purchase.',
  nothing_to_restore: 'This store account has no Premium subscription to restore.',
};

function describeError(error: Error): string {
  if (!(error instanceof ApiError)) {
    return "The store couldn't complete that. Please try again.";
  }
  return isRefusal(error) ? error.message : "We couldn't confirm your purchase yet. Tap Restore purchase to try again.";
}

interface PurchaseNoticeProps {
  outcome: PurchaseOutcome | undefined;
  error: Error | null;
}

export function PurchaseNotice({ outcome, error }: PurchaseNoticeProps): ReactElement | null {
  if (error) {
    return <Notice tone="error" message={describeError(error)} />;
  }
  const message = outcome && OUTCOME_MESSAGES[outcome];
  return message ? <Notice message={message} /> : null;
}
