import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { clearCatalog, createCategory, createProduct } from '../../../test/factories/catalog.js';
import { importLines, REQUIRED_HEADER } from '../../../test/factories/catalogFiles.js';
import { listAllPages } from '../../../test/listAllPages.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { products, type Product } from '../catalog/catalog.tables.js';
import { policies } from '../policies/policies.tables.js';

const server = setUpTestServer();
const { database } = server;

async function createBuyer(...preferPolicies: { categoryId: string; preferredProductIds?: string[] }[]) {
  const business = await createBusiness(database);
  for (const policy of preferPolicies) {
    await database.insert(policies).values({ ...policy, businessId: business.id, kind: 'prefer' });
  }
  const client = await server.signIn(await createMember(database, business));
  const listSkus = async (query: object) => (await listAllPages(client, '/products', query)).map(item => item.sku);
  return { client, listSkus };
}

const preferProduct = ({ id, categoryId }: Product) => ({ categoryId, preferredProductIds: [id] });

/** The prices repeat, so that pages end among equal sort keys. */
function importPapers(count: number) {
  const lines = Array.from({ length: count }, (_, index) => `P-${index},Copy Paper,Paper,${1 + (index % 7)}`);
  return importLines(database, [REQUIRED_HEADER, ...lines]);
}

beforeEach(() => clearCatalog(database));

describe.each([
  ['with a query', { query: 'paper' }],
  ['without a query', {}],
])('%s', (_case, request) => {
  test('filters by category', async () => {
    const { sku, categoryId } = await createProduct(database);
    await createProduct(database);
    const buyer = await createBuyer();

    expect(await buyer.listSkus({ ...request, categoryId })).toEqual([sku]);
  });

  test('filters by an inclusive price range', async () => {
    await importPapers(4);
    const buyer = await createBuyer();

    const skus = await buyer.listSkus({ ...request, minPriceCents: 200, maxPriceCents: 300 });

    expect(skus.sort()).toEqual(['P-1', 'P-2']);
  });

  test.each([
    [{ minPriceCents: 1001, maxPriceCents: 1001 }, ['B']],
    [{ minPriceCents: 1001 }, ['B', 'C', 'D']],
    [{ maxPriceCents: 1001 }, ['A', 'B']],
    [{ minPriceCents: 0, maxPriceCents: 100_000_000_000 }, ['A', 'B', 'C', 'D']],
    [{ minPriceCents: 1002, maxPriceCents: 1000 }, []],
  ])('applies the price range %o to the cent', async (range, expectedSkus) => {
    const lines = ['A,Paper,Paper,10.00', 'B,Paper,Paper,10.01', 'C,Paper,Paper,10.02', 'D,Paper,Paper,90000'];
    await importLines(database, [REQUIRED_HEADER, ...lines]);
    const buyer = await createBuyer();

    expect((await buyer.listSkus({ ...request, ...range })).sort()).toEqual(expectedSkus);
  });

  test('limits preferredOnly to listed products and wholly preferred categories', async () => {
    const listed = await createProduct(database, { sku: 'LISTED' });
    await createProduct(database, { sku: 'NOT-LISTED', categoryId: listed.categoryId });
    const { categoryId } = await createProduct(database, { sku: 'WHOLE' });
    await createProduct(database, { sku: 'NO-POLICY' });
    const buyer = await createBuyer(preferProduct(listed), { categoryId });

    expect((await buyer.listSkus({ ...request, preferredOnly: true })).sort()).toEqual(['LISTED', 'WHOLE']);
  });

  test("finds nothing preferred through another business's policy", async () => {
    await createBuyer(preferProduct(await createProduct(database)));
    const buyer = await createBuyer();

    expect(await buyer.listSkus({ ...request, preferredOnly: true })).toEqual([]);
  });

  test('lists a preferred product first and once among 1,100 equal matches', async () => {
    await importPapers(1100);
    const [lastProduct] = await database.select().from(products).where(eq(products.sku, 'P-1099'));
    const buyer = await createBuyer(preferProduct(lastProduct));

    const skus = await buyer.listSkus({ ...request, limit: 100 });

    expect([skus.lastIndexOf('P-1099'), skus.length]).toEqual([0, 1100]);
  });

  test.each(['relevance', 'price_asc', 'price_desc', 'rating'])('pages by %s without repeats or gaps', async sort => {
    await importPapers(1100);
    const buyer = await createBuyer();

    const skus = await buyer.listSkus({ ...request, sort, limit: 90 });

    expect([skus.length, new Set(skus).size]).toEqual([1100, 1100]);
  });

  test('caps the count of a large result, and says so', async () => {
    await importPapers(1100);
    const { client } = await createBuyer();

    const response = await client.get('/products').query(request);

    expect(response.body).toMatchObject({ totalCount: 1000, isTotalCountCapped: true });
  });

  test.each([1100, 5500])('sorts by price over all %i matches, not only the first 1,000', async matchCount => {
    await importPapers(matchCount);
    await createProduct(database, { sku: 'DEAREST', basePriceCents: 9900 });
    const { client } = await createBuyer();

    const response = await client.get('/products').query({ ...request, sort: 'price_desc' });

    expect(response.body.items[0].sku).toBe('DEAREST');
  });

  test('sorts by average rating, then by the number of reviews', async () => {
    await createProduct(database, { sku: 'A-UNRATED' });
    await createProduct(database, { sku: 'B-FOUR-ONCE', ratingCount: 1, ratingStarSum: 4 });
    await createProduct(database, { sku: 'C-FOUR-OFTEN', ratingCount: 9, ratingStarSum: 36 });
    await createProduct(database, { sku: 'D-FIVE', ratingCount: 1, ratingStarSum: 5 });
    const buyer = await createBuyer();

    expect(await buyer.listSkus({ ...request, sort: 'rating' })).toEqual([
      'D-FIVE',
      'C-FOUR-OFTEN',
      'B-FOUR-ONCE',
      'A-UNRATED',
    ]);
  });

  test('refuses a cursor that it did not issue', async () => {
    const { client } = await createBuyer();

    const response = await client.get('/products').query({ ...request, cursor: 'WzEsMl0' });

    expect(response.status).toBe(422);
  });
});

test('does not rank a preferred product above a much better match', async () => {
  const { id: categoryId } = await createCategory(database);
  await createProduct(database, { sku: 'STAPLER', title: 'Stapler', categoryId });
  const staples = await createProduct(database, {
    sku: 'STAPLES',
    title: 'Staples',
    description: 'For a stapler',
    categoryId,
  });
  const buyer = await createBuyer(preferProduct(staples));

  expect(await buyer.listSkus({ query: 'stapler' })).toEqual(['STAPLER', 'STAPLES']);
});

test('keeps partial matches out of a price sort that has full ones', async () => {
  await importLines(database, [REQUIRED_HEADER, 'COPY,Copy Paper,Supplies,9', 'CUPS,Paper Cups,Supplies,1']);
  const buyer = await createBuyer();

  expect(await buyer.listSkus({ query: 'copy paper', sort: 'price_asc' })).toEqual(['COPY']);
});
