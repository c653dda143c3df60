import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getCart } from '../../services/api/cart.service';
import { findConflictQuote, submitOrder } from '../../services/api/checkout.service';
import { isRefusal } from '../../services/core/apiError';
import { submitIdempotently } from '../../services/core/idempotency';
import { usePreferencesStore } from '../../store/preferences.store';
import type { OrderInput } from '../../types/checkout';
import type { Order } from '../../types/orders';
import { QUOTE_QUERY_KEY } from './useQuoteQuery';
import { getSubmittedOrderKey } from './useSubmittedOrderQuery';

export interface Submission {
  order: Order;
  /** True when `order` came from an earlier attempt, and the present cart is still not ordered. */
  isEarlierOrder: boolean;
}

export type SubmitOrderMutation = UseMutationResult<Submission, Error, OrderInput>;

function submitCart(input: OrderInput): Promise<Submission> {
  return submitIdempotently('checkout', async (idempotencyKey, isRetry) => {
    const order = await submitOrder(input, idempotencyKey);
    // An order empties the cart, so lines that remain were added after an attempt whose reply was lost.
    return { order, isEarlierOrder: isRetry && (await getCart()).lines.length > 0 };
  });
}

export function useSubmitOrder(): SubmitOrderMutation {
  const queryClient = useQueryClient();

  // An order changes the cart, stock, credit, budgets, approvals and spend; a refusal means that one of them changed.
  function invalidateAllButQuote(): void {
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== QUOTE_QUERY_KEY[0] });
  }

  return useMutation({
    mutationFn: submitCart,
    onSuccess: ({ order }) => {
      usePreferencesStore.getState().setLastAddressId(order.addressId);
      invalidateAllButQuote();
      queryClient.setQueryData(getSubmittedOrderKey(order.id), order);
    },
    onError: error => {
      const quote = findConflictQuote(error);
      if (quote) {
        queryClient.setQueriesData({ queryKey: QUOTE_QUERY_KEY }, quote);
      }
      if (isRefusal(error)) {
        invalidateAllButQuote();
      }
    },
  });
}
