import type { Page, Route } from '@playwright/test';
import type { PermissionName, PermissionStatus } from '../../../src/services/device/permissions';
import type { Account, SessionFactory } from './sessions.js';

/** `METHOD /path`, where `*` stands for one path segment. The query is ignored. */
type RoutePattern = string;

/** Controls the preview as a phone: its session, links, network and permissions, and the replies that it gets. */
export function createAppDriver(page: Page, createSession: SessionFactory) {
  async function interceptRequests(pattern: RoutePattern, handleRequest: (route: Route) => unknown) {
    const [method, path] = pattern.split(' ');
    const pathPattern = new RegExp(`^/api${path.replaceAll('*', '[^/]+')}$`);
    await page.route(
      url => pathPattern.test(url.pathname),
      route => (route.request().method() === method ? handleRequest(route) : route.fallback()),
    );
  }

  return {
    /** Starts the app with a stored session, on Home or at a link such as `/app/cart`. Other storage is emptied. */
    async signIn(account: Account, linkPath = '/') {
      const { member, ...tokens } = await createSession(account);
      // Any document of the preview's origin gives access to its storage without loading the app.
      await page.goto('/api/health');
      await page.evaluate(
        items => {
          localStorage.clear();
          Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value)));
        },
        { 'fake-keychain': tokens, member },
      );
      await page.goto(linkPath);
    },

    openLink: (linkPath: string) =>
      page.evaluate(path => window.fakeDevice.links.openUrl(`tallycrate:/${path}`), linkPath),

    /** Airplane mode. It lasts across `page.reload()`, which stands for a restart. */
    setOffline: (isOffline: boolean) =>
      page.evaluate(isConnected => window.fakeDevice.network.setConnected(isConnected), !isOffline),

    setPermission: (name: PermissionName, status: PermissionStatus) =>
      page.evaluate(change => window.fakeDevice.permissions.setStatus(change.name, change.status), { name, status }),

    interceptRequests,

    /** Leaves matching requests unanswered, for a loading state. */
    holdRequests: (pattern: RoutePattern) => interceptRequests(pattern, () => undefined),

    failRequests: (
      pattern: RoutePattern,
      { status = 500, code = 'internal_error', message = 'Something went wrong on our side. Please try again.' } = {},
    ) => interceptRequests(pattern, route => route.fulfill({ status, json: { code, message } })),

    /** Passes the server's real JSON reply through `editBody`, for empty lists, long text and large amounts. */
    editReplies: <Body>(pattern: RoutePattern, editBody: (body: Body) => unknown) =>
      interceptRequests(pattern, async route => {
        const response = await route.fetch();
        await route.fulfill({ response, json: editBody(await response.json()) });
      }),

    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
