import type { Cart } from '../../types/cart';
import type { CostCentre, PaymentMethod } from '../../types/checkout';
import { useCartQuery } from '../cart/useCartQuery';
import { useCostCentresQuery } from './useCostCentresQuery';
import { usePaymentMethodsQuery } from './usePaymentMethodsQuery';

export interface CheckoutOptions {
  cart: Cart;
  paymentMethods: PaymentMethod[];
  costCentres: CostCentre[];
}

interface CheckoutOptionsQuery {
  data: CheckoutOptions | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Everything that a buyer chooses from, combined into the shape of one query. */
export function useCheckoutOptions(): CheckoutOptionsQuery {
  const queries = [useCartQuery(), usePaymentMethodsQuery(), useCostCentresQuery()] as const;
  const [{ data: cart }, { data: paymentMethods }, { data: costCentres }] = queries;
  return {
    data: cart && paymentMethods && costCentres && { cart, paymentMethods, costCentres },
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
