import { z } from 'zod';
import type { Executor } from '../../database/database.js';
import { defineJob, enqueueJob, type Job } from '../../jobs/defineJob.js';
import { indexCoverBatch, vacuumCoverIndex } from './indexCovers.js';

/** Indexes one batch and enqueues the next, so that no job runs for long. */
const indexCovers: Job<{ afterImageId: string }> = defineJob({
  name: 'index_covers',
  payloadSchema: z.object({ afterImageId: z.string() }),
  async run({ database }, { afterImageId }) {
    const lastImageId = await indexCoverBatch(database, afterImageId);
    if (lastImageId !== undefined) {
      await enqueueJob(database, indexCovers, { afterImageId: lastImageId });
    } else if (afterImageId !== '') {
      await vacuumCoverIndex(database);
    }
  },
});

/** Call it in the transaction that adds images. */
export function enqueueCoverIndexing(executor: Executor): Promise<void> {
  return enqueueJob(executor, indexCovers, { afterImageId: '' });
}

export const coverSearchJobs: Job[] = [indexCovers];
