import type { Page } from '../../types/api';
import type { AddedItems, Order, OrderFilters, OrderFulfilment, OrderSummary } from '../../types/orders';
import { apiClient } from '../core/apiClient';
import { submitIdempotently } from '../core/idempotency';

export async function listOrders(
  params: OrderFilters & { cursor?: string },
  signal: AbortSignal,
): Promise<Page<OrderSummary>> {
  const { data } = await apiClient.get<Page<OrderSummary>>('/orders', { params, signal });
  return data;
}

export async function getOrder(orderId: string, signal: AbortSignal): Promise<Order> {
  const { data } = await apiClient.get<Order>(`/orders/${encodeURIComponent(orderId)}`, { signal });
  return data;
}

export async function getOrderFulfilment(orderId: string, signal: AbortSignal): Promise<OrderFulfilment> {
  const { data } = await apiClient.get<OrderFulfilment>(`/orders/${encodeURIComponent(orderId)}/fulfilment`, {
    signal,
  });
  return data;
}

export async function cancelOrder(orderId: string): Promise<Order> {
  const { data } = await apiClient.post<Order>(`/orders/${orderId}/cancel`);
  return data;
}

export async function addOrderToCart(orderId: string): Promise<AddedItems> {
  const { data } = await submitIdempotently(`reorder:${orderId}`, key =>
    apiClient.post<AddedItems>(`/orders/${orderId}/reorder`, undefined, { headers: { 'Idempotency-Key': key } }),
  );
  return data;
}
