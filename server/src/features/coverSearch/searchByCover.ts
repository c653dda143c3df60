import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';
import { assertPhotoType } from '../catalog/assertPhotoType.js';
import { products } from '../catalog/catalog.tables.js';
import { listProductSummaries } from '../catalog/productSummaries.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import type { SearchContext } from '../search/searchProducts.js';
import { matchImages, type ImageMatch } from './matchImages.js';
import { matchText } from './matchText.js';
import { runVisionTask } from './runVisionTask.js';
import type { RgbImage } from './vision/plane.js';

interface CoverSearchResult {
  matchType: 'barcode' | 'cover' | 'none';
  items: ProductSummary[];
}

const MAX_RESULT_COUNT = 8;
const STRETCH_ANGLES = [0, Math.PI / 4, Math.PI / 2, (3 * Math.PI) / 4];

// Thresholds on the logarithmic score of `scoreCover`.
const CONFIDENT_SCORE = 3;
const PROBABLE_SCORE = 1.5;
const MIN_BEST_SCORE = 0.1;
const MAX_SCORE_GAP = 2;

export async function searchByCover(context: SearchContext, content: Buffer): Promise<CoverSearchResult> {
  const photo = await decodePhoto(content);
  const barcodeMatchIds = await matchBarcodes(context.database, photo);
  const productIds = barcodeMatchIds.length > 0 ? barcodeMatchIds : await matchCover(context, photo);
  if (productIds.length === 0) return { matchType: 'none', items: [] };
  return {
    matchType: barcodeMatchIds.length > 0 ? 'barcode' : 'cover',
    items: await listProductSummaries(context.database, context, [...new Set(productIds)].slice(0, MAX_RESULT_COUNT)),
  };
}

async function decodePhoto(content: Buffer): Promise<RgbImage> {
  await assertPhotoType(content, 'photo');
  const photo = await runVisionTask('decodePhoto', content);
  if (!photo) throw createFieldError('photo', 'That photo is damaged or larger than 50 megapixels. Try another one.');
  return photo;
}

async function matchBarcodes(database: Database, photo: RgbImage): Promise<string[]> {
  const gtins = await runVisionTask('readGtins', photo);
  if (gtins.length === 0) return [];
  const rows = await database
    .select({ id: products.id })
    .from(products)
    .where(and(inArray(products.gtin, gtins), eq(products.isActive, true)))
    .orderBy(products.sku)
    .limit(MAX_RESULT_COUNT);
  return rows.map(row => row.id);
}

/**
 * Without a probable match, the package may be seen at a slant, so stretched views of the photo are matched too.
 * Each view is one more chance of a false match, so only a view with a probable match counts.
 */
async function matchViews(database: Database, photo: RgbImage): Promise<ImageMatch[]> {
  const matches = await matchImages(database, photo);
  if (getBestScore(matches) >= PROBABLE_SCORE) return matches;
  const views = await Promise.all(STRETCH_ANGLES.map(angle => matchImages(database, photo, angle)));
  const probableViews = views.filter(viewMatches => getBestScore(viewMatches) >= PROBABLE_SCORE);
  return [...matches, ...probableViews.flat()].sort((first, second) => second.score - first.score);
}

function getBestScore(sortedMatches: ImageMatch[]): number {
  return sortedMatches[0]?.score ?? -Infinity;
}

/** Text recognition is the slowest step, so it runs only when no image is a confident match. */
async function matchCover(context: SearchContext, photo: RgbImage): Promise<string[]> {
  const imageMatches = await matchViews(context.database, photo);
  const bestScore = getBestScore(imageMatches);
  const imageMatchIds = imageMatches
    .filter(({ score }) => bestScore >= MIN_BEST_SCORE && score >= bestScore - MAX_SCORE_GAP)
    .flatMap(match => match.productIds);
  return bestScore >= CONFIDENT_SCORE ? imageMatchIds : [...(await matchText(context, photo)), ...imageMatchIds];
}
