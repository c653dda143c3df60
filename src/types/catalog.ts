import type { ApiQuery, ApiResponse, ApiSchema } from './api';

export type ProductSummary = ApiSchema<'ProductSummary'>;
export type PriceTier = ApiSchema<'PriceTier'>;
export type Product = ApiResponse<'getProduct'>;
export type ProductPage = ApiResponse<'listProducts'>;
export type ProductQuery = ApiQuery<'listProducts'>;
export type ProductSort = NonNullable<ProductQuery['sort']>;
export type Category = ApiResponse<'listCategories'>['items'][number];
