import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Express } from 'express';
import type { ServerContext } from './context.js';
import { createHttpServer } from './http/createHttpServer.js';
import { startWorker } from './jobs/worker.js';

async function drainServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const idleConnectionTimer = setInterval(() => server.closeIdleConnections(), 20);
  await once(server.close(), 'close');
  clearInterval(idleConnectionTimer);
}

/** Serves `app` and runs the worker until SIGTERM or SIGINT, then finishes the open requests and jobs. */
export async function startServer(context: ServerContext, app: Express): Promise<void> {
  const { config, logger } = context;
  // graphile-worker does not await the statement that records a job's outcome, so a lost connection would end the
  // process. Such a job stays locked until `unlockAbandonedJobs` releases it.
  process.on('unhandledRejection', error => logger.error({ err: error }, 'Unhandled rejection'));
  // The listeners stay registered, so that a repeated signal does not interrupt the shutdown.
  const stopRequest = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  const stopWorker = config.RUN_WORKER ? await startWorker(context) : undefined;
  const server = createHttpServer(app).listen(config.PORT, config.HOST);
  // Longer than the 60 s idle timeout of common proxies, so that they close a connection first.
  server.keepAliveTimeout = 65_000;
  await once(server, 'listening');
  logger.info({ host: config.HOST, port: config.PORT }, 'Server started');

  await stopRequest;
  logger.info('Server stopping');
  await Promise.all([drainServer(server), stopWorker?.()]);
  await context.database.$client.end();
}
