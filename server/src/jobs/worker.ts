import { Logger, parseCronItems, run, runOnce, type RunnerOptions, type Task } from 'graphile-worker';
import type { ServerContext } from '../context.js';
import { createPool } from '../database/database.js';
import { serializeError } from '../logger.js';
import type { Job } from './defineJob.js';
import { jobs } from './jobs.js';

const CONCURRENCY = 4;
// graphile-worker's info level has a line for every job.
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

function createTask(context: ServerContext, job: Job): Task {
  return async payload => {
    try {
      await job.run(context, job.payloadSchema.parse(payload));
    } catch (error) {
      // graphile-worker stores and logs the message, so it must be free of query parameters.
      throw error instanceof Error ? new Error(JSON.stringify(serializeError(error))) : error;
    }
  };
}

function createRunnerOptions(context: ServerContext): RunnerOptions {
  return {
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(context, job)])),
    logger: new Logger(() => (level, message) => {
      context.logger[LOG_LEVELS[level]](message);
    }),
  };
}

/** Starts the worker, and returns a function that waits for the running jobs and stops it. */
export async function startWorker(context: ServerContext): Promise<() => Promise<void>> {
  const pgPool = createPool(context.config.DATABASE_URL, context.logger, CONCURRENCY);
  const parsedCronItems = parseCronItems(
    jobs.flatMap(job => (job.schedule ? { task: job.name, match: job.schedule } : [])),
  );
  const runner = await run({ ...createRunnerOptions(context), pgPool, parsedCronItems, concurrency: CONCURRENCY });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}

/** Runs jobs until none is due. */
export async function runDueJobs(context: ServerContext): Promise<void> {
  await runOnce({ ...createRunnerOptions(context), pgPool: context.database.$client });
}
