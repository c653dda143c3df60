import { getActionFromState, getStateFromPath, type NavigationAction, StackActions } from '@react-navigation/native';
import { ACCOUNTS_LINK_PATHS, PUBLIC_ROUTE_NAMES } from './areas/accounts';
import { CATALOG_LINK_PATHS } from './areas/catalog';
import { CHECKOUT_LINK_PATHS } from './areas/checkout';
import { DISCOVERY_LINK_PATHS } from './areas/discovery';
import { FINANCE_LINK_PATHS } from './areas/finance';
import { GOVERNANCE_LINK_PATHS } from './areas/governance';
import { LISTS_LINK_PATHS } from './areas/lists';
import { ORDERS_LINK_PATHS } from './areas/orders';
import type { AppParamList } from './routes';

/** Matches `https://HOST/app/PATH`, `tallycrate://app/PATH` and a notification's `/app/PATH`. */
const APP_LINK_PATTERN = /^(?:https?:\/\/[^/]+|tallycrate:\/)?\/app\/([^#]*)/;

const LINK_CONFIG = {
  screens: {
    Tabs: { screens: { OrdersTab: 'orders' } },
    ...ACCOUNTS_LINK_PATHS,
    ...CATALOG_LINK_PATHS,
    ...CHECKOUT_LINK_PATHS,
    ...DISCOVERY_LINK_PATHS,
    ...FINANCE_LINK_PATHS,
    ...GOVERNANCE_LINK_PATHS,
    ...LISTS_LINK_PATHS,
    ...ORDERS_LINK_PATHS,
  },
};

interface LinkRoute {
  name: string;
  params?: object;
}

export interface AppLink {
  action: NavigationAction;
  /** The stack route that `action` opens. */
  route: LinkRoute;
  /** True when the link opens without a session. */
  isPublic: boolean;
}

function parseLinkPath(path: string): ReturnType<typeof getStateFromPath> {
  try {
    return getStateFromPath<AppParamList>(path, LINK_CONFIG);
  } catch (error) {
    // A mail client can truncate a link inside a percent-encoded character.
    if (error instanceof URIError) {
      return undefined;
    }
    throw error;
  }
}

/** Returns undefined when `url` names no screen. */
export function parseAppLink(url: string): AppLink | undefined {
  const path = APP_LINK_PATTERN.exec(url)?.[1];
  const state = path ? parseLinkPath(path) : undefined;
  const action = state && getActionFromState(state, LINK_CONFIG);
  const route = state?.routes[0];
  if (!route || !action) {
    return undefined;
  }
  return { action, route, isPublic: PUBLIC_ROUTE_NAMES.includes(route.name) };
}

/**
 * Navigating to the current route would only replace its parameters, and apply its draft or open sheet to another
 * order. Such a link opens a new screen instead.
 */
export function getLinkAction({ action, route }: AppLink, currentRoute: LinkRoute | undefined): NavigationAction {
  const replacesParams =
    currentRoute?.name === route.name && JSON.stringify(currentRoute.params) !== JSON.stringify(route.params);
  return replacesParams ? StackActions.push(route.name, route.params) : action;
}
