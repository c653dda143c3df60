import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no header, query or body: each of them can hold a token or a password. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
