import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Database } from '../../src/database/database.js';
import { images, type Product } from '../../src/features/catalog/catalog.tables.js';
import { renderImageSizes } from '../../src/features/catalog/renderImageSizes.js';
import { enqueueCoverIndexing } from '../../src/features/coverSearch/coverSearch.jobs.js';
import { createProduct } from './catalog.js';

const TABLE_COLOR = '#7a6a58';

/** A product whose only image is `cover`. Cover search finds it once the queued job has run. */
export async function createCoverProduct(database: Database, cover: Buffer, values: Partial<Product> = {}) {
  const imageId = randomUUID().replaceAll('-', '');
  await database.insert(images).values({ id: imageId, ...(await renderImageSizes(cover)) });
  const product = await createProduct(database, { ...values, imageIds: [imageId] });
  await enqueueCoverIndexing(database);
  return product;
}

/** Imitates a phone photo of `image` on a table: turned, dimmer, slightly blurred and compressed. */
export async function createPhoto(image: Buffer, degrees = 12) {
  const turnedImage = await sharp(image).rotate(degrees, { background: TABLE_COLOR }).toBuffer();
  return sharp(turnedImage)
    .resize(640, 760, { fit: 'contain', background: TABLE_COLOR })
    .extend({ top: 160, bottom: 120, left: 90, right: 50, background: TABLE_COLOR })
    .modulate({ brightness: 0.85 })
    .blur(0.8)
    .jpeg({ quality: 70 })
    .toBuffer();
}
