import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { quoteCheckout } from '../../services/api/checkout.service';
import { isRefusal } from '../../services/core/apiError';
import type { Cart, CartLine } from '../../types/cart';
import type { Quote, QuoteInput } from '../../types/checkout';
import { useIsCartSaving } from '../cart/useCartMutation';
import { CART_QUERY_KEY } from '../cart/useCartQuery';
import { useRefetchOnFocus } from '../core/useRefetchOnFocus';
import { COST_CENTRES_QUERY_KEY } from './useCostCentresQuery';

export const QUOTE_QUERY_KEY = ['quote'] as const;

function getLinesKey(lines: CartLine[]): string {
  return lines.map(line => [line.productId, line.quantity, line.unitPriceCents, line.previousUnitPriceCents]).join();
}

/** Quotes again when `input` or `cart` changes. Until then the previous quote stays, with `isPlaceholderData` set. */
export function useQuoteQuery(input: QuoteInput, cart: Cart): UseQueryResult<Quote> {
  const queryClient = useQueryClient();
  const linesKey = getLinesKey(cart.lines);
  // A quote also sets the cart's address, so it must not overtake a cart write.
  const isCartSaving = useIsCartSaving();
  // Checkout links to Team and Policies, and an e-mail to Tax exemptions. A change there changes the quote.
  useRefetchOnFocus(QUOTE_QUERY_KEY);

  // An admin may have archived the address or the cost centre, and a retry with the cached choice would fail again.
  function refreshRefusedChoices(error: unknown): never {
    if (isRefusal(error)) {
      void queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: COST_CENTRES_QUERY_KEY });
    }
    throw error;
  }

  return useQuery({
    queryKey: [...QUOTE_QUERY_KEY, input, linesKey],
    queryFn: async ({ signal }) => {
      const quote = await quoteCheckout(input, signal).catch(refreshRefusedChoices);
      // The server found a new price or removed a blocked line, which the cached cart does not show yet.
      if (getLinesKey(quote.lines) !== linesKey) {
        void queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY });
      }
      return quote;
    },
    enabled: !isCartSaving,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}
