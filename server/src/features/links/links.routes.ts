import { z } from 'zod';
import { definePublicRoute, type Route } from '../../http/defineRoute.js';
import { createTextSchema } from '../../http/schemas.js';
import { createAppleAssociation, createAssetLinks } from './associationFiles.js';
import { renderFallbackPage, renderLogo } from './fallbackPage.js';

const segmentSchema = createTextSchema(100, 0);

function defineFallbackRoute(
  operationId: string,
  path: string,
  paramsSchema: z.ZodType<Record<string, string>>,
): Route {
  return definePublicRoute({
    operationId,
    method: 'get',
    path,
    summary: 'Returns a page that opens the link in the app, for a browser that did not hand it over',
    params: paramsSchema,
    query: z.object({ token: createTextSchema(200, 0).optional() }),
    response: { contentTypes: ['text/html'] },
    handle: async ({ config }, { params, query }) => ({
      content: renderFallbackPage(config, Object.values(params), query.token),
    }),
  });
}

export const linkRoutes = [
  definePublicRoute({
    operationId: 'getAppleAssociation',
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Associates /app/ links with the iOS app. 404 until APPLE_TEAM_ID is set.',
    response: { contentTypes: ['application/json'] },
    handle: async ({ config }) => ({ content: JSON.stringify(createAppleAssociation(config)) }),
  }),
  definePublicRoute({
    operationId: 'getAssetLinks',
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Associates this host with the Android app. 404 until ANDROID_CERTIFICATE_FINGERPRINTS is set.',
    response: { contentTypes: ['application/json'] },
    handle: async ({ config }) => ({ content: JSON.stringify(createAssetLinks(config)) }),
  }),
  definePublicRoute({
    operationId: 'getLogo',
    method: 'get',
    path: '/brand/logo.png',
    summary: 'Returns the logo that e-mails show',
    response: { contentTypes: ['image/png'] },
    handle: async () => ({ content: await renderLogo(), cacheControl: 'public, max-age=604800' }),
  }),
  defineFallbackRoute('getHomeLinkPage', '/app', z.object({})),
  defineFallbackRoute('getScreenLinkPage', '/app/{screen}', z.object({ screen: segmentSchema })),
  defineFallbackRoute(
    'getDetailLinkPage',
    '/app/{screen}/{id}',
    z.object({ screen: segmentSchema, id: segmentSchema }),
  ),
];
