import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { ServerContext } from '../context.js';
import type { Executor } from '../database/database.js';

/** A job can run more than once, and must finish within two minutes; see `unlockAbandonedJobs`. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A five-field cron expression in UTC, for a job that also runs on a schedule with an empty payload. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** Pass the operation's transaction, so that the job exists exactly when its cause was committed. */
export async function enqueueJobs<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payloads: Payload[],
  runAt?: Date,
): Promise<void> {
  if (payloads.length === 0) return;
  await executor.execute(sql`
    select count(graphile_worker.add_job(${job.name}, payload, run_at => ${runAt ?? null}))
    from json_array_elements(${JSON.stringify(payloads)}) as payload`);
}

export function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  runAt?: Date,
): Promise<void> {
  return enqueueJobs(executor, job, [payload], runAt);
}
