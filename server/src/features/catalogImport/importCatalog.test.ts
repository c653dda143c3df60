import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { clearCatalog } from '../../../test/factories/catalog.js';
import { createImage, importLines, REQUIRED_HEADER, writeCatalogFile } from '../../../test/factories/catalogFiles.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { categories, images, products } from '../catalog/catalog.tables.js';
import { searchDocuments, searchTerms } from '../search/search.tables.js';
import { importCatalog } from './importCatalog.js';

const server = setUpTestServer();
const { database } = server;

const FULL_LINES = [
  `${REQUIRED_HEADER},brand,stock,price_tiers,requires_credential,tax_exempt_eligible,images`,
  'MED-1,Syringes,Medical,10.00,Curavel,40,50:8.00,medical_license,true,front.png',
];

const listProducts = () => database.select().from(products).orderBy(products.sku);
const importFullProduct = async () =>
  importLines(database, FULL_LINES, { 'front.png': await createImage(2000, 1000).png().toBuffer() });
const createLines = (count: number) => Array.from({ length: count }, (_, index) => `P-${index},Pens,Writing,1.00`);

beforeEach(() => clearCatalog(database));

test('imports a GTIN with its leading zero from the first column of a file with a byte order mark and CRLF', async () => {
  await importLines(database, [`\uFEFFgtin,${REQUIRED_HEADER}\r`, '036000291452,A-1,Tissues,Paper,2.00\r', '']);

  expect(await listProducts()).toMatchObject([{ sku: 'A-1', gtin: '00036000291452' }]);
});

test('keeps the stored values of the columns that a file lacks', async () => {
  await importFullProduct();
  const [original] = await listProducts();

  await importLines(database, [REQUIRED_HEADER, 'MED-1,Syringes,Medical,12.50']);

  expect(await listProducts()).toEqual([{ ...original, basePriceCents: 1250 }]);
});

test('clears a value whose cell is empty, except for the stock', async () => {
  await importFullProduct();

  await importLines(database, [FULL_LINES[0], 'MED-1,Syringes,Medical,10.00,,,,,,']);

  expect(await listProducts()).toMatchObject([
    { brand: null, priceTiers: [], requiresCredential: null, imageIds: [], stock: 40 },
  ]);
});

test('counts new and changed products, and names the columns that it ignored', async () => {
  await importLines(database, [REQUIRED_HEADER, 'A-1,Pens,Writing,1', 'A-2,Pads,Paper,2']);

  const result = await importLines(database, [
    `${REQUIRED_HEADER},stok`,
    'A-1,Pens,Writing,1,5',
    'A-2,Pads,Paper,3,5',
    'A-3,Ink,Writing,4,5',
  ]);

  expect(result).toEqual({ rowCount: 3, createdCount: 1, updatedCount: 1, ignoredColumns: ['stok'] });
});

test('changes nothing when a row after the first batch is invalid', async () => {
  const importing = importLines(database, [REQUIRED_HEADER, ...createLines(2100), 'BAD-1,Pens,Writing,free']);

  await expect(importing).rejects.toThrow('Row 2102, column base_price');
  const tables = [products, categories, searchDocuments, searchTerms];
  expect(await Promise.all(tables.map(table => database.$count(table)))).toEqual([0, 0, 0, 0]);
});

test.each([1, 2100])('refuses a SKU that repeats %i rows later', async rowCount => {
  const importing = importLines(database, [REQUIRED_HEADER, ...createLines(rowCount), 'P-0,Pads,Paper,2']);

  await expect(importing).rejects.toThrow(`Row ${rowCount + 2}, column sku: "P-0" is also in row 2.`);
});

test('refuses a GTIN that another active product has', async () => {
  await importLines(database, [`${REQUIRED_HEADER},gtin`, 'A-1,Pens,Writing,1,036000291452']);

  const importing = importLines(database, [`${REQUIRED_HEADER},gtin`, 'A-2,Pads,Paper,2,0036000291452']);

  await expect(importing).rejects.toThrow(/Row 2, column gtin: .*"A-1"/);
});

test('refuses a file without products', async () => {
  await expect(importLines(database, [REQUIRED_HEADER])).rejects.toThrow('no products');
});

test('treats category names that differ in case as one category', async () => {
  await importLines(database, [REQUIRED_HEADER, 'A-1,Pads,Paper,1', 'A-2,Rolls,PAPER,2']);

  expect(await database.select().from(categories)).toMatchObject([{ name: 'Paper', productCount: 2 }]);
});

test('reports progress before the end of a long file', async () => {
  const filePath = await writeCatalogFile([REQUIRED_HEADER, ...createLines(2100)].join('\n'));
  const rowCounts: number[] = [];

  await importCatalog(database, filePath, { currency: 'USD', onProgress: rowCount => rowCounts.push(rowCount) });

  expect(rowCounts).toEqual([2000, 2100]);
});

test.each([
  ['tile', 480],
  ['detail', 1280],
])('serves the %s image without a token, cacheable forever', async (size, expectedWidth) => {
  await importFullProduct();
  const [{ imageIds }] = await listProducts();

  const response = await server.anonymous.get(`/images/${imageIds[0]}/${size}`);

  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
  expect(await sharp(response.body).metadata()).toMatchObject({ format: 'jpeg', width: expectedWidth });
});

test('downloads an image that is given as an HTTPS URL', async () => {
  const image = await createImage().jpeg().toBuffer();
  const filePath = await writeCatalogFile(`${REQUIRED_HEADER},images\nA-1,Pens,Writing,1,https://example.com/a.jpg`);

  await importCatalog(database, filePath, { currency: 'USD', fetchImage: async () => new Response(image) });

  expect(await database.$count(images)).toBe(1);
});

test.each(['missing.jpg', 'text.jpg'])('names the row of the unusable image %s', async name => {
  const importing = importLines(database, [`${REQUIRED_HEADER},images`, `A-1,Pens,Writing,1,${name}`], {
    'text.jpg': Buffer.from('text'),
  });

  await expect(importing).rejects.toThrow(`Row 2, column images: cannot use "${name}".`);
});

test('runs concurrent imports of one product one after the other', async () => {
  const results = await Promise.all(
    [1, 2].map(price => importLines(database, [REQUIRED_HEADER, `A-1,Pens,Writing,${price}`])),
  );

  expect(results.map(result => result.createdCount).sort()).toEqual([0, 1]);
});
