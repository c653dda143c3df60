import type { ReactElement } from 'react';
import { ApiError, getErrorMessage } from '../../services/core/apiError';
import { EmptyState } from './EmptyState';
import { useGoBackAction } from './useGoBackAction';

const REFUSAL_STATES: Partial<Record<number, { illustration: 'restricted' | 'search'; title: string }>> = {
  403: { illustration: 'restricted', title: "You don't have access" },
  404: { illustration: 'search', title: 'Nothing here' },
};

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

/** A failed load. A refusal has no Retry, because the same request gets the same answer. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const goBackAction = useGoBackAction();
  const refusalState = error instanceof ApiError && error.status ? REFUSAL_STATES[error.status] : undefined;
  return refusalState ? (
    <EmptyState
      {...refusalState}
      message={getErrorMessage(error)}
      action={isCompact ? undefined : goBackAction}
      isCompact={isCompact}
    />
  ) : (
    <EmptyState
      illustration="error"
      title="That didn't load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
