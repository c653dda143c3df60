import { DEV_OPERATOR_API_KEY } from '../../dev/devConfig.js';
import type { Member } from '../../src/features/accounts/accounts.tables.js';
import { createSession } from '../factories/accounts.js';
import type { Operation } from './openApi.js';
import type { RequestInput } from './requestInput.js';
import { ACCOUNT_REQUESTS } from './requests/accounts.js';
import { CATALOG_REQUESTS } from './requests/catalog.js';
import { FINANCE_REQUESTS } from './requests/finance.js';
import { GOVERNANCE_REQUESTS } from './requests/governance.js';
import { ORDER_REQUESTS } from './requests/orders.js';
import { SHOPPING_REQUESTS } from './requests/shopping.js';
import type { RequestTable, Tenant } from './tenant.js';

export const VALID_REQUESTS: RequestTable = {
  ...ACCOUNT_REQUESTS,
  ...CATALOG_REQUESTS,
  ...FINANCE_REQUESTS,
  ...GOVERNANCE_REQUESTS,
  ...ORDER_REQUESTS,
  ...SHOPPING_REQUESTS,
};

/** The settings without which a valid request is refused. */
export const REQUIRED_ENVIRONMENT = { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB' };

export interface PreparedRequest {
  input: RequestInput;
  caller: Member;
  token: string | undefined;
}

export async function prepareRequest(
  operation: Operation,
  tenant: Tenant,
  buildRequest = VALID_REQUESTS[operation.id],
): Promise<PreparedRequest> {
  if (!buildRequest) throw new Error(`Add a valid request to test/operations/requests: operationId=${operation.id}`);
  const { caller = tenant.admin, ...input } = await buildRequest(tenant);
  if (operation.access === 'member') {
    return { input, caller, token: (await createSession(tenant.database, caller)).accessToken };
  }
  return { input, caller, token: operation.access === 'operator' ? DEV_OPERATOR_API_KEY : undefined };
}
