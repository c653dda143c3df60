import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createImage } from '../../../test/factories/catalogFiles.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

const createPhoto = () => createImage().jpeg().toBuffer();

async function createAuthor() {
  const path = `/products/${(await createProduct(database)).id}/review`;
  const client = await server.signIn(await createMember(database, await createBusiness(database)));
  function saveReview(photos: Buffer[], keptPhotoIds: string[] = []) {
    const request = client.put(path).field('stars', 4).field('keptPhotoIds', keptPhotoIds);
    return photos.reduce((next, photo) => next.attach('photos', photo, 'photo.jpg'), request);
  }
  return { saveReview, deleteReview: () => client.delete(path), getReviews: () => client.get(`${path}s`) };
}

test('stores a photo upright and without its EXIF data', async () => {
  const author = await createAuthor();
  const photo = await createImage(80, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Dana' } })
    .jpeg()
    .toBuffer();

  const { body } = await author.saveReview([photo]);

  const metadata = await sharp((await server.anonymous.get(body.photos[0].detailUrl)).body).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([40, 80, undefined]);
});

test('keeps the named photos and appends the new ones', async () => {
  const author = await createAuthor();
  const photo = await createPhoto();
  const [, second] = (await author.saveReview([photo, photo])).body.photos;

  const response = await author.saveReview([photo], [second.id]);

  expect(response.body.photos).toMatchObject([second, { id: expect.any(String) }]);
});

test('refuses a sixth photo and keeps the five', async () => {
  const author = await createAuthor();
  const photo = await createPhoto();
  const { photos } = (await author.saveReview(Array(5).fill(photo))).body;

  const response = await author.saveReview(
    [photo],
    photos.map(({ id }) => id),
  );

  expect(response.status).toBe(422);
  expect((await author.getReviews()).body.ownReview.photos).toEqual(photos);
});

test.each([
  [1_000_000, 200],
  [1_000_001, 413],
])('answers a photo of %i bytes with %i', async (byteCount, status) => {
  const author = await createAuthor();

  const response = await author.saveReview([Buffer.concat([await createPhoto()], byteCount)]);

  expect(response.status).toBe(status);
});

test.each([
  ['huge dimensions', () => createImage(7200, 7200).jpeg().toBuffer()],
  ['a truncated JPEG', async () => (await createPhoto()).subarray(0, 200)],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])('refuses %s and saves no review', async (_case, createContent) => {
  const author = await createAuthor();

  const response = await author.saveReview([await createContent()]);

  expect(response.status).toBe(422);
  expect((await author.getReviews()).body.ownReview).toBeNull();
});

test('deletes the photos with their review', async () => {
  const author = await createAuthor();
  const { photos } = (await author.saveReview([await createPhoto()])).body;

  await author.deleteReview();

  expect((await server.anonymous.get(photos[0].tileUrl)).status).toBe(404);
});
