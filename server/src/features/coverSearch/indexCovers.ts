import { and, eq, gt, notExists, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { images } from '../catalog/catalog.tables.js';
import { covers, coverWords } from './coverSearch.tables.js';
import { runVisionTask } from './runVisionTask.js';
import type { CoverDescription } from './vision/encodeCover.js';

const BATCH_SIZE = 10;

/**
 * Indexes the next batch of unindexed images whose id follows `afterImageId`.
 * Returns the batch's last image id, or undefined when no image is left.
 */
export async function indexCoverBatch(database: Database, afterImageId: string): Promise<string | undefined> {
  const pendingImages = await database
    .select({ id: images.id, content: images.detail })
    .from(images)
    .where(
      and(gt(images.id, afterImageId), notExists(database.select().from(covers).where(eq(covers.imageId, images.id)))),
    )
    .orderBy(images.id)
    .limit(BATCH_SIZE);
  // One image at a time leaves the other threads to searches.
  for (const image of pendingImages) {
    await insertCover(database, image.id, await runVisionTask('describeCover', image.content));
  }
  return pendingImages.at(-1)?.id;
}

/** One statement, so a cover never exists without its words, and a concurrent job adds neither twice. */
export async function insertCover(database: Database, imageId: string, cover: CoverDescription): Promise<void> {
  await database.execute(sql`
    with cover as (
      insert into ${covers} (image_id, features) values (${imageId}, ${Buffer.from(cover.features)})
      on conflict do nothing returning id)
    insert into ${coverWords} (cover_id, word, signature, packed_keypoint)
    select cover.id, feature.* from cover, unnest(
      ${sql.param(cover.words)}::integer[],
      ${sql.param(cover.signatures)}::bigint[],
      ${sql.param(cover.packedKeypoints)}::integer[]) as feature`);
}

/** An index-only scan needs the visibility map, which only VACUUM writes. */
export async function vacuumCoverIndex(database: Database): Promise<void> {
  await database.execute(sql`vacuum (analyze, skip_locked) ${covers}, ${coverWords}`);
}
