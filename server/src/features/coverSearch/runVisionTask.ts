import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { Piscina } from 'piscina';
import type * as visionTasks from './vision/visionTasks.js';

type VisionTasks = typeof visionTasks;

export const THREAD_COUNT = Math.min(4, Math.ceil(availableParallelism() / 2));

const IDLE_TIMEOUT_MS = 60_000;
const TASK_TIMEOUT_MS = 30_000;
const MODULE_EXTENSION = path.extname(import.meta.url);

let poolPromise: Promise<Piscina> | undefined;

/** On Node 20 a worker thread does not inherit tsx's loader, so uncompiled source must register it again. */
function getExecArgv(): string[] {
  if (MODULE_EXTENSION !== '.ts') return [];
  const source = `import { register } from ${JSON.stringify(import.meta.resolve('tsx/esm/api'))}; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(source)}`];
}

async function createPool(): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  const pool = new Piscina({
    filename: new URL(`./vision/visionTasks${MODULE_EXTENSION}`, import.meta.url).href,
    execArgv: getExecArgv(),
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Without a listener, the failure of an idle thread is an uncaught exception.
  return pool.on('error', (error: Error) => process.emitWarning(error));
}

/** Runs a task in a worker thread. Threads start on first use and stop when idle, which releases their memory. */
export async function runVisionTask<Name extends keyof VisionTasks>(
  name: Name,
  input: Parameters<VisionTasks[Name]>[0],
): Promise<Awaited<ReturnType<VisionTasks[Name]>>> {
  poolPromise ??= createPool();
  return (await poolPromise).run(input, { name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
}
