import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { cancelOrder } from '../../services/api/order.service';
import { invalidateServerQueries } from '../../services/core/queryClient';
import type { Order } from '../../types/orders';

export function useCancelOrder(orderId: string): UseMutationResult<Order, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelOrder(orderId),
    // Cancelling changes stock, credit, budgets and spend, and a refusal means that the order changed.
    onSettled: () => invalidateServerQueries(queryClient),
  });
}
