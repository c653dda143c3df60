import { and, eq, ne } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database, type Transaction } from '../../database/database.js';
import { ApiError, getRowOrNotFound } from '../../http/apiError.js';
import { finishIndexing, indexProducts } from '../search/indexProducts.js';
import type { Vocabulary } from '../search/vocabulary.js';
import type { ProductChanges } from './catalog.schemas.js';
import { categories, products, type Product } from './catalog.tables.js';
import { refreshCategories } from './categories.js';
import { lockCatalog } from './lockCatalog.js';

async function indexProduct(transaction: Transaction, product: Product): Promise<void> {
  const category = getOnlyRow(await transaction.select().from(categories).where(eq(categories.id, product.categoryId)));
  const vocabularyChanges: Vocabulary = new Map();
  await indexProducts(transaction, [{ ...product, categoryName: category.name }], vocabularyChanges);
  await finishIndexing(transaction, vocabularyChanges);
}

/** Brings search and the product's category up to date with `product`. The caller holds `lockCatalog`. */
export async function publishProduct(transaction: Transaction, product: Product): Promise<void> {
  await indexProduct(transaction, product);
  await refreshCategories(transaction, product.categoryId);
}

async function assertGtinIsUnique(transaction: Transaction, { id, gtin }: Product): Promise<void> {
  if (gtin === null) return;
  const [other] = await transaction
    .select({ sku: products.sku })
    .from(products)
    .where(and(eq(products.gtin, gtin), eq(products.isActive, true), ne(products.id, id)));
  if (other) throw new ApiError(409, 'duplicate_gtin', `The active product "${other.sku}" has the same GTIN, ${gtin}.`);
}

export function updateProduct(database: Database, sku: string, changes: ProductChanges): Promise<Product> {
  return runTransaction(database, async transaction => {
    await lockCatalog(transaction);
    const priceTiers = changes.priceTiers?.toSorted((first, second) => first.minQty - second.minQty);
    const product = getRowOrNotFound(
      await transaction
        .update(products)
        .set({ ...changes, priceTiers })
        .where(eq(products.sku, sku))
        .returning(),
      'product',
    );
    if (changes.isActive) await assertGtinIsUnique(transaction, product);
    // Recounting a category reads all of its products, so a change of price leaves that out.
    if (changes.isActive !== undefined) {
      await publishProduct(transaction, product);
    } else if (changes.basePriceCents !== undefined) {
      await indexProduct(transaction, product);
    }
    return product;
  });
}
