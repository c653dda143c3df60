import { inArray, max, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../database/database.js';
import { products } from '../catalog/catalog.tables.js';
import { covers, coverWords } from './coverSearch.tables.js';
import { runVisionTask } from './runVisionTask.js';
import type { RgbImage } from './vision/plane.js';
import type { WordHit } from './vision/shortlistCovers.js';
import type { PhotoDescription } from './vision/visionTasks.js';
import { getPrefixBitCount, WORD_BIT_COUNT } from './vision/visualWords.js';

export interface ImageMatch {
  productIds: string[];
  score: number;
}

const MAX_ROWS_PER_PROBE = 100;
const MAX_SIGNATURE_DISTANCE = 15;
const MAX_HITS_PER_FEATURE = 8;
const MAX_PRODUCTS_PER_IMAGE = 10;

/** Scores the catalog images that resemble the photo, best first. The work is bounded at any catalog size. */
export async function matchImages(database: Database, photo: RgbImage, stretchAngle?: number): Promise<ImageMatch[]> {
  // The highest id stands in for a count, which would read the whole table.
  const { coverCount } = getOnlyRow(await database.select({ coverCount: max(covers.id) }).from(covers));
  if (coverCount === null) return [];

  const prefixBitCount = getPrefixBitCount(coverCount);
  const { features, probes } = await runVisionTask('describePhoto', { photo, prefixBitCount, stretchAngle });
  const hits = await findWordHits(database, probes, prefixBitCount);
  const coverIds = await runVisionTask('createShortlist', { keypoints: features.keypoints, hits });
  const candidates = await listCoversOnSale(database, coverIds);
  const scores = await runVisionTask('scoreCovers', { photo: features, covers: candidates.map(row => row.features) });
  return candidates
    .map(({ productIds }, index) => ({ productIds, score: scores[index] ?? -Infinity }))
    .filter(match => Number.isFinite(match.score))
    .sort((first, second) => second.score - first.score);
}

async function findWordHits(
  database: Database,
  probes: PhotoDescription['probes'],
  prefixBitCount: number,
): Promise<WordHit[]> {
  const wordsPerPrefix = 2 ** (WORD_BIT_COUNT - prefixBitCount);
  const distance = sql`bit_count((entry.signature # probe.signature)::bit(64))`;
  const { rows } = await database.execute<Pick<WordHit, keyof WordHit>>(sql`
    select * from (
      select probe.feature_index as "featureIndex", entry.cover_id as "coverId",
        entry.packed_keypoint as "packedKeypoint",
        row_number() over (partition by probe.feature_index order by ${distance})::integer as rank
      from unnest(
        ${sql.param(probes.featureIndexes)}::integer[],
        ${sql.param(probes.words)}::integer[],
        ${sql.param(probes.signatures)}::bigint[]) as probe (feature_index, word, signature)
      cross join lateral (
        select * from ${coverWords}
        where ${coverWords.word} >= probe.word and ${coverWords.word} < probe.word + ${wordsPerPrefix}
        order by ${coverWords.word} limit ${MAX_ROWS_PER_PROBE}) as entry
      where ${distance} <= ${MAX_SIGNATURE_DISTANCE}) as hit
    where rank <= ${MAX_HITS_PER_FEATURE}`);
  return rows;
}

async function listCoversOnSale(
  database: Database,
  coverIds: number[],
): Promise<{ features: Buffer; productIds: string[] }[]> {
  // The comparison with '{}' selects the partial index on image_ids.
  const productIds = sql<string[]>`array(
    select product.id from ${products} as product
    where product.image_ids <> '{}' and product.image_ids @> array[covers.image_id] and product.is_active
    limit ${MAX_PRODUCTS_PER_IMAGE})`;
  const rows = await database
    .select({ features: covers.features, productIds })
    .from(covers)
    .where(inArray(covers.id, coverIds));
  return rows.filter(row => row.productIds.length > 0);
}
