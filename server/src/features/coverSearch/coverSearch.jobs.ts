import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database.js';
import { defineJob, enqueueJob, type Job } from '../../jobs/defineJob.js';
import { covers, coverWords } from './coverSearch.tables.js';
import { indexCoverBatch } from './indexCovers.js';

/** Indexes one batch and enqueues the next, so that no job runs for long. */
const indexCovers: Job<{ afterImageId: string }> = defineJob({
  name: 'index_covers',
  payloadSchema: z.object({ afterImageId: z.string() }),
  async run({ database }, { afterImageId }) {
    const lastImageId = await indexCoverBatch(database, afterImageId);
    if (lastImageId !== undefined) {
      await enqueueJob(database, indexCovers, { afterImageId: lastImageId });
    } else if (afterImageId !== '') {
      // An index-only scan needs the visibility map, which only VACUUM writes.
      await database.execute(sql`vacuum (analyze, skip_locked) ${covers}, ${coverWords}`);
    }
  },
});

/** Call it in the transaction that adds images. */
export function enqueueCoverIndexing(executor: Executor): Promise<void> {
  return enqueueJob(executor, indexCovers, { afterImageId: '' });
}

export const coverSearchJobs: Job[] = [indexCovers];
