import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database } from '../../src/database/database.js';
import { categories, products, type Product } from '../../src/features/catalog/catalog.tables.js';
import { lockCatalog } from '../../src/features/catalog/lockCatalog.js';
import { publishProduct } from '../../src/features/catalog/updateProduct.js';

export async function createCategory(database: Database, name = `Category ${randomUUID().slice(0, 8)}`) {
  return getOnlyRow(await database.insert(categories).values({ name }).returning());
}

/** A searchable product at 10.00 with a stock of 1,000, in a category of its own unless `categoryId` is given. */
export async function createProduct(database: Database, values: Partial<Product> = {}) {
  const categoryId = values.categoryId ?? (await createCategory(database)).id;
  const defaults = { sku: `SKU-${randomUUID().slice(0, 8)}`, title: 'Copy Paper', basePriceCents: 1000, stock: 1000 };
  return runTransaction(database, async transaction => {
    await lockCatalog(transaction);
    const product = getOnlyRow(
      await transaction
        .insert(products)
        .values({ ...defaults, ...values, categoryId })
        .returning(),
    );
    await publishProduct(transaction, product);
    return product;
  });
}

/** For tests that list the whole catalog. It fails if a cart or an order refers to a product. */
export async function clearCatalog(database: Database) {
  await database.execute(sql`
    delete from search_documents; delete from search_terms; delete from images; delete from reviews;
    delete from offers; delete from policies; delete from products; delete from categories`);
}
