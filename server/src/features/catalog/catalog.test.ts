import { beforeEach, expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { clearCatalog, createCategory, createProduct } from '../../../test/factories/catalog.js';
import { importLines, REQUIRED_HEADER } from '../../../test/factories/catalogFiles.js';
import { listAllPages } from '../../../test/listAllPages.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database, operator } = server;

const signInBuyer = async () => server.signIn(await createMember(database, await createBusiness(database)));
const getAsBuyer = async (path: string) => (await signInBuyer()).get(path);
const importCategories = () =>
  importLines(database, [
    REQUIRED_HEADER,
    'A,Pens,Writing,1',
    'B,Ink,Writing,1',
    'C,Pads,paper,1',
    'D,Desk,Office Furniture,1',
  ]);

beforeEach(() => clearCatalog(database));

test("shows a category with its product count and its first product's picture", async () => {
  const { id: categoryId } = await createCategory(database, 'Paper');
  await createProduct(database, { categoryId, sku: 'B', imageIds: ['second'] });
  await createProduct(database, { categoryId, sku: 'A', imageIds: ['first'] });

  const response = await getAsBuyer('/categories');

  expect(response.body.items).toEqual([
    { id: categoryId, name: 'Paper', productCount: 2, imageUrl: '/images/first/tile' },
  ]);
});

test('leaves out a category without an active product', async () => {
  await createProduct(database, { isActive: false });

  expect((await getAsBuyer('/categories')).body.items).toEqual([]);
});

test.each([
  [{ sort: 'name' }, ['Office Furniture', 'paper', 'Writing']],
  [{ sort: 'size' }, ['Writing', 'Office Furniture', 'paper']],
  [{ query: 'FURN' }, ['Office Furniture']],
])('pages categories for %o', async (query, expectedNames) => {
  await importCategories();

  const items = await listAllPages(await signInBuyer(), '/categories', { ...query, limit: 1 });

  expect(items.map(item => item.name)).toEqual(expectedNames);
});

test('returns a product with its description, images and link', async () => {
  const { id } = await createProduct(database, { description: 'Acid-free.', imageIds: ['front'] });

  expect((await getAsBuyer(`/products/${id}`)).body).toMatchObject({
    description: 'Acid-free.',
    images: [{ tileUrl: '/images/front/tile', detailUrl: '/images/front/detail' }],
    shareUrl: `${server.context.config.PUBLIC_BASE_URL}/app/products/${id}`,
  });
});

test('a product has the standard delivery date of an order placed today', async () => {
  const { id } = await createProduct(database);
  server.clock.setTime('2027-01-08T18:00Z');

  expect((await getAsBuyer(`/products/${id}`)).body.estimatedDeliveryDate).toBe('2027-01-14');
});

test('still opens an inactive product, marked as such', async () => {
  const { id } = await createProduct(database, { isActive: false });

  expect((await getAsBuyer(`/products/${id}`)).body).toMatchObject({ id, isActive: false });
});

test.each(['042100005264', '0042100005264', '00042100005264', '04252614?symbology=upc-e', 'pap-101'])(
  'finds a product by the code %s',
  async code => {
    const { id } = await createProduct(database, { sku: 'PAP-101', gtin: '00042100005264' });

    expect((await getAsBuyer(`/products/by-code/${code}`)).body.id).toBe(id);
  },
);

test.each([
  ['an unknown barcode', '036000291452', 404, 'not_found'],
  ['a wrong check digit', '036000291453', 422, 'invalid_code'],
  ['a shipping label', '00106141411234567897', 422, 'shipment_label'],
])('refuses %s', async (_case, code, status, errorCode) => {
  expect(await getAsBuyer(`/products/by-code/${code}`)).toMatchObject({ status, body: { code: errorCode } });
});

test('relates the other products of the category, the most similar title first', async () => {
  const { id, categoryId } = await createProduct(database, { title: 'Copy Paper' });
  await createProduct(database, { categoryId, title: 'Envelopes' });
  await createProduct(database, { categoryId, title: 'Recycled Copy Paper', basePriceCents: 500 });
  await createProduct(database, { title: 'Copy Paper Holder' });

  const response = await getAsBuyer(`/products/${id}/related`);

  expect(response.body.items).toMatchObject([{ title: 'Recycled Copy Paper' }, { title: 'Envelopes' }]);
});

test("changes only the operator's given fields", async () => {
  const priceTiers = [{ minQty: 50, unitPriceCents: 800 }];
  const { sku } = await createProduct(database, { priceTiers });

  await operator.patch(`/operator/products/${sku}`).send({ stock: 7 });

  expect((await operator.get(`/operator/products/${sku}`)).body).toMatchObject({
    stock: 7,
    basePriceCents: 1000,
    priceTiers,
  });
});

test("filters search by the operator's new price", async () => {
  const { sku } = await createProduct(database);

  await operator.patch(`/operator/products/${sku}`).send({ basePriceCents: 500 });

  expect((await getAsBuyer('/products?query=paper&maxPriceCents=500')).body.items).toMatchObject([{ sku }]);
});

test.each([true, false])('shows a product in search exactly when the operator sets isActive to %s', async isActive => {
  const { sku } = await createProduct(database, { isActive: !isActive });

  await operator.patch(`/operator/products/${sku}`).send({ isActive });

  expect((await getAsBuyer('/products?query=paper')).body.totalCount).toBe(isActive ? 1 : 0);
});

test.each([
  ['no field', {}],
  ['an unknown field', { stock: 1, price: 5 }],
  ['a negative stock', { stock: -1 }],
  ['two tiers of one quantity', { priceTiers: [900, 800].map(unitPriceCents => ({ minQty: 5, unitPriceCents })) }],
])('refuses a product change with %s', async (_case, changes) => {
  const { sku } = await createProduct(database);

  expect((await operator.patch(`/operator/products/${sku}`).send(changes)).status).toBe(422);
});

test('refuses to activate a product whose GTIN an active product has', async () => {
  const gtin = '00036000291452';
  await createProduct(database, { gtin });
  const { sku } = await createProduct(database, { gtin, isActive: false });

  const response = await operator.patch(`/operator/products/${sku}`).send({ isActive: true });

  expect(response.body.code).toBe('duplicate_gtin');
});
