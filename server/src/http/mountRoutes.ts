import { Router, type Express } from 'express';
import type { ServerContext } from '../context.js';
import type { Route } from './defineRoute.js';

const getFirstSegment = (path: string): string => path.split('/', 2)[1] ?? '';

// Express matches in order, so `/approvals/count` must precede `/approvals/{id}`.
const getSortKey = (route: Route): string => route.path.replaceAll('{', '\uffff');

/** Express tries a router's routes one by one, so each first path segment gets a router of its own. */
export function mountRoutes(app: Express, context: ServerContext, routes: Route[]): void {
  const routersBySegment = new Map<string, Router>();
  for (const route of routes.toSorted((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1))) {
    const segment = getFirstSegment(route.path);
    const router = routersBySegment.get(segment) ?? Router();
    routersBySegment.set(segment, router);
    router[route.method](route.path.replace(/\{(\w+)\}/g, ':$1'), (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      return route.serve(context, request, response);
    });
  }
  app.use((request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  });
}
