import { once } from 'node:events';
import { promisify } from 'node:util';
import type { Express } from 'express';
import type { ServerContext } from './context.js';
import { startWorker } from './jobs/worker.js';

/** Serves `app` and runs the worker until SIGTERM or SIGINT, then finishes the open requests and jobs. */
export async function startServer(context: ServerContext, app: Express): Promise<void> {
  const { config, logger } = context;
  const stopWorker = config.RUN_WORKER ? await startWorker(context) : undefined;
  const server = app.listen(config.PORT, config.HOST);
  // Longer than the 60 s idle timeout of common proxies, so that they close a connection first.
  server.keepAliveTimeout = 65_000;
  await once(server, 'listening');
  logger.info({ host: config.HOST, port: config.PORT }, 'Server started');

  // The listeners stay registered, so that a repeated signal does not interrupt the shutdown.
  await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info('Server stopping');
  // close() ends only the connections that are idle at that moment.
  const idleConnectionTimer = setInterval(() => server.closeIdleConnections(), 20);
  await Promise.all([promisify(server.close.bind(server))(), stopWorker?.()]);
  clearInterval(idleConnectionTimer);
  await context.database.$client.end();
}
