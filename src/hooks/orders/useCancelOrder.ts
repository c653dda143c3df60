import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { cancelOrder } from '../../services/api/order.service';
import type { Order } from '../../types/orders';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';
import { ORDERS_QUERY_KEY } from './orderKeys';

export function useCancelOrder(orderId: string): UseMutationResult<Order, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelOrder(orderId),
    // Cancelling returns stock.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY }),
    // A refusal means that the order changed, so it is read again either way.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY }),
  });
}
