import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listPaymentMethods } from '../../services/api/payment.service';
import type { PaymentMethod } from '../../types/checkout';

const PAYMENT_METHODS_QUERY_KEY = ['paymentMethods'] as const;

export function usePaymentMethodsQuery(): UseQueryResult<PaymentMethod[]> {
  return useQuery({ queryKey: PAYMENT_METHODS_QUERY_KEY, queryFn: ({ signal }) => listPaymentMethods(signal) });
}
