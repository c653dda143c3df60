import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerContext } from '../context.js';
import { routes } from '../routes.js';
import { ApiError } from './apiError.js';
import { createErrorHandler } from './handleError.js';
import { createRequestLogger } from './logRequests.js';
import { mountRoutes } from './mountRoutes.js';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  // Mail clients load the logo from another origin. Private replies need a bearer token, so none becomes embeddable.
  app.use(
    createRequestLogger(context.logger),
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    express.json({ limit: '100kb' }),
  );

  mountRoutes(app, context, routes);
  app.use(request => {
    throw new ApiError(404, 'route_not_found', `No route matches ${request.method} ${request.path}.`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
