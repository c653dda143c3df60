import type { ApiBody } from '../../types/api';
import type { Cart } from '../../types/cart';
import { apiClient } from '../core/apiClient';

export async function getCart(signal?: AbortSignal): Promise<Cart> {
  const { data } = await apiClient.get<Cart>('/cart', { signal });
  return data;
}

export async function addCartLine(productId: string, quantity: number): Promise<Cart> {
  const { data } = await apiClient.post<Cart>('/cart/lines', { productId, quantity });
  return data;
}

export async function setCartLineQuantity(productId: string, quantity: number): Promise<Cart> {
  const { data } = await apiClient.put<Cart>(`/cart/lines/${productId}`, { quantity });
  return data;
}

export async function removeCartLine(productId: string): Promise<Cart> {
  const { data } = await apiClient.delete<Cart>(`/cart/lines/${productId}`);
  return data;
}

export async function swapCartLine(productId: string, replacementProductId: string): Promise<Cart> {
  const { data } = await apiClient.post<Cart>(`/cart/lines/${productId}/swap`, { replacementProductId });
  return data;
}

export async function setCartAddress(addressId: string): Promise<Cart> {
  const { data } = await apiClient.put<Cart>('/cart/address', { addressId });
  return data;
}

export async function confirmCartPrices(body: ApiBody<'confirmCartPrices'>): Promise<Cart> {
  const { data } = await apiClient.post<Cart>('/cart/confirm-prices', body);
  return data;
}

export async function clearCart(): Promise<Cart> {
  const { data } = await apiClient.delete<Cart>('/cart');
  return data;
}

export async function dismissCartNotices(): Promise<Cart> {
  const { data } = await apiClient.delete<Cart>('/cart/notices');
  return data;
}
