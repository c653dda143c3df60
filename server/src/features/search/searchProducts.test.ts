import { beforeEach, expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { clearCatalog, createCategory, createProduct } from '../../../test/factories/catalog.js';
import { importLines, REQUIRED_HEADER } from '../../../test/factories/catalogFiles.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

async function requestPath(path: string, query: object) {
  const client = await server.signIn(await createMember(database, await createBusiness(database)));
  return client.get(path).query(query);
}

async function createProducts(...titles: string[]) {
  const { id: categoryId } = await createCategory(database, 'Supplies');
  for (const title of titles) {
    await createProduct(database, { title, categoryId });
  }
}

const getResults = async (query: string) => (await requestPath('/products', { query })).body;
const getSuggestions = async (query: string) => (await requestPath('/search/suggestions', { query })).body;
const listTitles = (items: { title: string }[]) => items.map(item => item.title);
const findTitles = async (query: string) => listTitles((await getResults(query)).items);

beforeEach(() => clearCatalog(database));

test.each([
  ['staplers', 'Desktop Stapler'],
  ['cafe', 'Café Chair'],
  ['8.5x11', 'Copy Paper, 8.5 x 11 in'],
  ['white board', 'Mobile Whiteboard'],
  ['fold', 'Folding Table'],
])('finds "%s" in "%s" without a correction', async (query, title) => {
  await createProducts(title, 'Trash Bags');

  expect(await getResults(query)).toMatchObject({ items: [{ title }], correctedQuery: null, matchType: 'all_words' });
});

test.each([
  ['stapeler', 'stapler'],
  ['desktop stpaler', 'desktop stapler'],
  ['deskt', 'desktop'],
  ['desktopstapler', 'desktop stapler'],
  ['ergonommik', 'ergonomic'],
])('corrects "%s" to "%s" and says so', async (query, correctedQuery) => {
  await createProducts('Ergonomic Desktop Stapler');

  expect(await getResults(query)).toMatchObject({ correctedQuery, totalCount: 1 });
});

test.each(['OFF-101', 'off101', 'Off 101', '036000291452', '0036000291452', '00036000291452'])(
  'finds only the product with the code %s',
  async query => {
    await createProduct(database, { sku: 'OFF-101', gtin: '00036000291452', title: 'Gel Pens' });
    await createProduct(database, { sku: 'OFF-102', title: 'Peel Off Labels, 101 Sheets' });

    expect(await getResults(query)).toMatchObject({ items: [{ sku: 'OFF-101' }], matchType: 'code' });
  },
);

test('ranks a match in the title above one in the description', async () => {
  await createProduct(database, { title: 'Staples', description: 'They fit any stapler.' });
  await createProduct(database, { title: 'Heavy-Duty Desktop Stapler' });

  expect(await findTitles('stapler')).toEqual(['Heavy-Duty Desktop Stapler', 'Staples']);
});

test('ranks a kind of product above its accessories', async () => {
  await importLines(database, [REQUIRED_HEADER, 'A,Chair Mat,Floor Mats,1', 'B,Mesh Task Chair,Chairs,1']);

  expect(await findTitles('chair')).toEqual(['Mesh Task Chair', 'Chair Mat']);
});

test('relaxes a query that no product fully matches, and says so', async () => {
  await createProducts('Teal Stapler', 'Red Pens', 'Red Folders', 'Trash Bags');

  const results = await getResults('red stapler');

  expect(results.matchType).toBe('some_words');
  expect(results.items[0].title).toBe('Teal Stapler');
});

test('adds close matches after the few full ones, and says so', async () => {
  await createProducts('Teal Stapler', 'Red Stapler', 'Red Pens', 'Red Folders');

  const results = await getResults('red stapler');

  expect(results.matchType).toBe('extended');
  expect(listTitles(results.items).slice(0, 2)).toEqual(['Red Stapler', 'Teal Stapler']);
});

test("does not count a product that lacks a long query's commonest word as a full match", async () => {
  await createProducts('Teal Electric Stapler', 'Desk Lamp', 'Desk Mat', 'Desk Fan');

  expect((await getResults('teal electric stapler desk')).matchType).toBe('some_words');
});

test('names a word that it ignored', async () => {
  await createProducts('Teal Stapler');

  expect(await getResults('qwxzv stapler')).toMatchObject({
    totalCount: 1,
    matchType: 'some_words',
    ignoredWords: ['qwxzv'],
  });
});

test.each(['qwxzv', 'the', "' & !(:* | \\", '%', '😀'])('finds nothing for %s', async query => {
  await createProducts('Teal Stapler');

  expect(await getResults(query)).toMatchObject({ items: [], totalCount: 0, nextCursor: null });
});

test('finds a product by a title longer than the term limit', async () => {
  const title =
    'Premium Recycled Multipurpose Copy Paper, Letter, Bright White, Acid Free, Jam Resistant, Ten Ream Case';
  await createProducts(title, 'Copy Paper');

  expect((await findTitles(title))[0]).toBe(title);
});

test('forgets the words of a title that an import replaced', async () => {
  await importLines(database, [REQUIRED_HEADER, 'A,Stapler,Supplies,1']);

  await importLines(database, [REQUIRED_HEADER, 'A,Scissors,Supplies,1']);

  expect(await getResults('stapler')).toMatchObject({ items: [], ignoredWords: ['stapler'] });
});

test('leaves out an inactive product', async () => {
  await createProduct(database, { title: 'Stapler', isActive: false });

  expect(await findTitles('stapler')).toEqual([]);
});

test('suggests only completions that occur with the words before them', async () => {
  await createProducts('Legal Pads', 'Copy Paper');

  expect(await getSuggestions('legal pa')).toMatchObject({
    queries: ['legal pads'],
    products: [{ title: 'Legal Pads' }],
  });
});

test('completes a prefix that is also a stop word', async () => {
  await createProducts('Toner');

  expect((await getSuggestions('to')).queries).toEqual(['toner']);
});

test('keeps its suggestions while a stop word is typed', async () => {
  await createProducts('Paper for Inkjets');

  expect(listTitles((await getSuggestions('paper for')).products)).toEqual(['Paper for Inkjets']);
});

test('suggests products by the start of their SKU', async () => {
  await createProduct(database, { sku: 'OFF-101' });
  await createProduct(database, { sku: 'OFF-201' });

  expect((await getSuggestions('off-1')).products).toMatchObject([{ sku: 'OFF-101' }]);
});

test('suggests a category by the start of its name', async () => {
  await createProducts('Toner');

  expect((await getSuggestions('supp')).categories).toMatchObject([{ name: 'Supplies' }]);
});

test("counts a query's matches by category", async () => {
  await importLines(database, [
    REQUIRED_HEADER,
    'A,Task Chair,Chairs,1',
    'B,Stool,Chairs,1',
    'C,Chair Mat,Mats,1',
    'D,Door Mat,Mats,1',
  ]);

  const response = await requestPath('/search/categories', { query: 'chair' });

  expect(response.body.items).toMatchObject([
    { name: 'Chairs', productCount: 2 },
    { name: 'Mats', productCount: 1 },
  ]);
});
