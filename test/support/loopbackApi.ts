import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ApiRequest {
  /** Method and path, such as `POST /orders`. */
  route: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: unknown;
}

class ErrorReply {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {}
}

/** A handler returns this value to close the connection without a response. */
export const LOST_REPLY = Symbol('lost reply');

/** Keys are `METHOD /path`. A value is the JSON body, an error reply, or a function of the request that returns either. */
export type ApiRoutes = Record<string, object | symbol | ((request: ApiRequest) => unknown)>;

export interface LoopbackApi {
  baseUrl: string;
  /** Mutable, so that a test can change a reply. */
  routes: ApiRoutes;
  getRequests: (route: string) => ApiRequest[];
}

export function buildErrorReply(status: number, code: string, message: string, details?: unknown): ErrorReply {
  return new ErrorReply(status, { code, message, details });
}

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

async function readRequest(message: IncomingMessage): Promise<ApiRequest> {
  const url = new URL(message.url ?? '/', 'http://127.0.0.1');
  const body = await text(message).catch(() => '');
  return {
    route: `${message.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    headers: message.headers,
    body: body && message.headers['content-type']?.includes('json') ? JSON.parse(body) : body,
  };
}

/** Starts an HTTP server for one test. An undeclared route replies 404. */
export async function startLoopbackApi(declaredRoutes: ApiRoutes = {}): Promise<LoopbackApi> {
  const routes: ApiRoutes = { 'GET /health': {}, ...declaredRoutes };
  const requests: ApiRequest[] = [];

  const server = createServer(async (message, response) => {
    const request = await readRequest(message);
    requests.push(request);
    const route = routes[request.route] ?? buildErrorReply(404, 'not_found', `Undeclared route: ${request.route}`);
    const reply = typeof route === 'function' ? await route(request) : route;
    if (reply === LOST_REPLY) {
      response.destroy();
      return;
    }
    const { status, body } = reply instanceof ErrorReply ? reply : { status: 200, body: reply };
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body ?? {}));
  });
  // Closing an idle connection could reset a request that the client is sending on it.
  server.keepAliveTimeout = 0;
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    routes,
    getRequests: route => requests.filter(request => request.route === route),
  };
}
