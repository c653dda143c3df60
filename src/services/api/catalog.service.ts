import type { ApiQuery, ApiResponse } from '../../types/api';
import type { Product, ProductPage, ProductQuery, ProductSummary } from '../../types/catalog';
import { apiClient } from '../core/apiClient';

export async function listProducts(params: ProductQuery, signal: AbortSignal): Promise<ProductPage> {
  const { data } = await apiClient.get<ProductPage>('/products', { params, signal });
  return data;
}

export async function getProduct(productId: string, signal: AbortSignal): Promise<Product> {
  const { data } = await apiClient.get<Product>(`/products/${encodeURIComponent(productId)}`, { signal });
  return data;
}

export async function listRelatedProducts(productId: string, signal: AbortSignal): Promise<ProductSummary[]> {
  const { data } = await apiClient.get<ApiResponse<'listRelatedProducts'>>(`/products/${productId}/related`, {
    signal,
  });
  return data.items;
}

export async function listCategories(
  params: ApiQuery<'listCategories'>,
  signal: AbortSignal,
): Promise<ApiResponse<'listCategories'>> {
  const { data } = await apiClient.get<ApiResponse<'listCategories'>>('/categories', { params, signal });
  return data;
}

export async function listSearchCategories(
  query: string,
  signal: AbortSignal,
): Promise<ApiResponse<'listSearchCategories'>> {
  const { data } = await apiClient.get<ApiResponse<'listSearchCategories'>>('/search/categories', {
    params: { query },
    signal,
  });
  return data;
}

export async function getSearchSuggestions(
  query: string,
  signal: AbortSignal,
): Promise<ApiResponse<'getSearchSuggestions'>> {
  const { data } = await apiClient.get<ApiResponse<'getSearchSuggestions'>>('/search/suggestions', {
    params: { query },
    signal,
  });
  return data;
}

export async function listOffers(
  params: ApiQuery<'listOffers'>,
  signal: AbortSignal,
): Promise<ApiResponse<'listOffers'>> {
  const { data } = await apiClient.get<ApiResponse<'listOffers'>>('/offers', { params, signal });
  return data;
}
