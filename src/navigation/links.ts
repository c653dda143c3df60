import { getActionFromState, getStateFromPath, type NavigationAction } from '@react-navigation/native';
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

export interface AppLink {
  action: NavigationAction;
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
  if (!state || !action) {
    return undefined;
  }
  return { action, isPublic: state.routes.every(route => PUBLIC_ROUTE_NAMES.includes(route.name)) };
}
