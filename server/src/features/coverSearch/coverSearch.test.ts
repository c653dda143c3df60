import { randomUUID } from 'node:crypto';
import bwip from 'bwip-js';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { generateCover } from '../../../test/factories/generateCover.js';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { importLines, REQUIRED_HEADER } from '../../../test/factories/catalogFiles.js';
import { createCoverProduct, createPhoto } from '../../../test/factories/covers.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { covers } from './coverSearch.tables.js';
import { MAX_QUEUE_LENGTH } from './coverSearch.routes.js';
import { THREAD_COUNT } from './runVisionTask.js';

// Every photo that the queue accepts is searched in full.
const FULL_QUEUE_TIMEOUT_MS = 120_000;

const server = setUpTestServer();
const { database } = server;

async function signInBuyer() {
  return server.signIn(await createMember(database, await createBusiness(database)));
}

async function searchByPhoto(photo: Buffer) {
  await server.runJobs();
  return (await signInBuyer()).post('/products/cover-search').attach('photo', photo, 'photo.jpg');
}

function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

test.each([12, 90, 200])('a cover turned by %i degrees ranks its product first', async degrees => {
  const cover = await generateCover(`turned ${degrees}`);
  await createCoverProduct(database, await generateCover(`other ${degrees}`));
  const product = await createCoverProduct(database, cover);

  const { body } = await searchByPhoto(await createPhoto(cover, degrees));

  expect(body).toMatchObject({ matchType: 'cover', items: [{ id: product.id }] });
});

test('a cover seen at a slant ranks its product first', async () => {
  const cover = await generateCover('slanted side');
  const product = await createCoverProduct(database, cover);
  const frontalPhoto = await createPhoto(cover, 0);

  const { body } = await searchByPhoto(await sharp(frontalPhoto).affine([0.35, 0, 0, 1]).toBuffer());

  expect(body.items[0]?.id).toBe(product.id);
});

test('an imported image becomes searchable', async () => {
  const cover = await generateCover('imported');
  await importLines(database, [`${REQUIRED_HEADER},images`, 'TEA-1,Tea,Drinks,4.00,tea.jpg'], { 'tea.jpg': cover });

  const { body } = await searchByPhoto(await createPhoto(cover));

  expect(body.items).toMatchObject([{ sku: 'TEA-1' }]);
});

test('color separates two packages with the same artwork', async () => {
  const cover = await generateCover('flavor');
  await createCoverProduct(database, await sharp(cover).modulate({ hue: 120 }).toBuffer());
  const product = await createCoverProduct(database, cover);

  const { body } = await searchByPhoto(await createPhoto(cover));

  expect(body.items[0].id).toBe(product.id);
});

test('a photo of something else is no match', async () => {
  await createCoverProduct(database, await generateCover('on sale'));

  const { body } = await searchByPhoto(await createPhoto(await generateCover('not on sale')));

  expect(body).toMatchObject({ matchType: 'none', items: [] });
});

test('an inactive product is no match', async () => {
  const cover = await generateCover('discontinued');
  await createCoverProduct(database, cover, { isActive: false });

  expect((await searchByPhoto(await createPhoto(cover))).body.items).toEqual([]);
});

test('a barcode in the photo is an exact match', async () => {
  const product = await createProduct(database, { gtin: '04006381333931' });
  const symbol = await bwip.toBuffer({ bcid: 'ean13', text: '4006381333931', backgroundcolor: 'FFFFFF', padding: 15 });

  const { body } = await searchByPhoto(await createPhoto(symbol, 4));

  expect(body).toMatchObject({ matchType: 'barcode', items: [{ id: product.id }] });
});

test('tilted light text on a dark package finds a product that has no image', async () => {
  const product = await createProduct(database, { title: 'Thermal Receipt Rolls' });
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="560" height="700" font-family="sans-serif" font-size="56">
    <rect width="100%" height="100%" fill="navy"/>
    <text x="50" y="280" fill="white">Thermal Receipt</text><text x="50" y="360" fill="white">Rolls for printers</text>
  </svg>`;

  const { body } = await searchByPhoto(await createPhoto(Buffer.from(label), 14));

  expect(body).toMatchObject({ matchType: 'cover', items: [{ id: product.id }] });
});

test.each([
  [1, 1],
  [2000, 2],
  [200, 200],
])('a blank product image of %i × %i pixels is indexed without an error', async (width, height) => {
  const product = await createCoverProduct(database, await createBlankImage(width, height).png().toBuffer());

  await server.runJobs();

  expect(await database.$count(covers, eq(covers.imageId, product.imageIds[0]))).toBe(1);
});

test.each([
  [1, 1],
  [4000, 1],
])('a photo of %i × %i pixels is no match', async (width, height) => {
  await createCoverProduct(database, await generateCover(randomUUID()));

  const { body } = await searchByPhoto(await createBlankImage(width, height).png().toBuffer());

  expect(body.matchType).toBe('none');
});

test('a grayscale photo with transparency is accepted', async () => {
  const cover = await generateCover('grayscale');
  const photo = await sharp(cover).ensureAlpha(0.9).toColorspace('b-w').png().toBuffer();

  expect((await searchByPhoto(photo)).status).toBe(200);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['an SVG document', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', async () => (await generateCover('truncated')).subarray(0, 900)],
  [
    'an image of more than 50 megapixels',
    () => createBlankImage(7100, 7100).jpeg({ optimizeCoding: false }).toBuffer(),
  ],
])('%s is refused with 422', async (_description, createContent) => {
  expect((await searchByPhoto(await createContent())).status).toBe(422);
});

test('a file of more than 10 MB is refused with 413', async () => {
  expect((await searchByPhoto(Buffer.alloc(10_000_001))).status).toBe(413);
});

test('photos beyond the queue length are refused with 429', { timeout: FULL_QUEUE_TIMEOUT_MS }, async () => {
  const client = await signInBuyer();
  const photo = await createBlankImage(64, 64).png().toBuffer();

  const responses = await Promise.all(
    Array.from({ length: 3 * (THREAD_COUNT + MAX_QUEUE_LENGTH) }, () =>
      client.post('/products/cover-search').attach('photo', photo, 'photo.png'),
    ),
  );

  expect(new Set(responses.map(response => response.status))).toEqual(new Set([200, 429]));
});
