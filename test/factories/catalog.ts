import { randomUUID } from 'node:crypto';
import type { Category, Product, ProductPage, ProductSummary } from '../../src/types/catalog';

/** Paper at 10.00, or 8.00 from 50 units. */
export function buildProductSummary(overrides: Partial<ProductSummary> = {}): ProductSummary {
  return {
    id: randomUUID(),
    sku: 'PAPER-500',
    title: 'Copy Paper',
    brand: 'Larkfold',
    categoryId: randomUUID(),
    category: 'Paper',
    unitLabel: 'Ream of 500',
    imageUrl: null,
    basePriceCents: 1000,
    priceTiers: [
      { minQty: 1, unitPriceCents: 1000 },
      { minQty: 50, unitPriceCents: 800 },
    ],
    discountPct: null,
    stock: 500,
    isActive: true,
    taxExemptEligible: true,
    ratingAverage: null,
    ratingCount: 0,
    policyStatus: 'none',
    policyReason: null,
    requiresCredential: null,
    isCredentialMissing: false,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    ...buildProductSummary(),
    description: 'Bright white paper for every printer.',
    gtin: null,
    estimatedDeliveryDate: '2027-01-14',
    shareUrl: 'https://store.example.com/app/products/1',
    images: [],
    ...overrides,
  };
}

export function buildProductPage(items: ProductSummary[], overrides: Partial<ProductPage> = {}): ProductPage {
  return {
    items,
    nextCursor: null,
    totalCount: items.length,
    isTotalCountCapped: false,
    matchType: 'all_words',
    correctedQuery: null,
    ignoredWords: [],
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return { id: randomUUID(), name: 'Paper', imageUrl: null, productCount: 12, ...overrides };
}
