import type { ReactElement } from 'react';
import type { SubmitOrderMutation } from '../../hooks/checkout/useSubmitOrder';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isRefusal } from '../../services/core/apiError';
import type { OrderInput } from '../../types/checkout';
import { formatMoney } from '../../utils/money';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { Notice } from '../shared/Notice';

interface SubmissionSheetsProps {
  submission: SubmitOrderMutation;
  onRetry: (input: OrderInput) => void;
}

/** Handles a lost reply: first the retry, then an earlier order that the retry brings to light. */
export function SubmissionSheets({ submission, onRetry }: SubmissionSheetsProps): ReactElement {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { data, error, variables, reset } = submission;
  const earlierOrder = data?.isEarlierOrder ? data.order : undefined;

  return (
    <>
      <ConfirmSheet
        isOpen={error !== null && !isRefusal(error)}
        onClose={reset}
        title="We couldn't confirm your order"
        message="It may or may not have gone through. Trying again is safe: it is never placed twice."

        confirmLabel="Try again"
        cancelLabel="Not now"
        isConfirmDisabled={isOffline}
        onConfirm={() => variables && onRetry(variables)}
      >
        {isOffline && <Notice tone="error" message="You're offline. Try again when you reconnect." />}
      </ConfirmSheet>
      {earlierOrder && (
        <ConfirmSheet
          isOpen
          onClose={reset}
          title="Your earlier order went through"
          message={`Order ${earlierOrder.number} for ${formatMoney(earlierOrder.totalCents)} reached us after all. What is in your cart now has not been ordered.`}
          confirmLabel={`View ${earlierOrder.number}`}
          cancelLabel="Back to checkout"
          onConfirm={() => navigation.navigate('OrderDetail', { orderId: earlierOrder.id })}
        />
      )}
    </>
  );
}
