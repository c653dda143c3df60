import { beforeAll, describe, expect, test } from 'vitest';
import { DEV_OPERATOR_API_KEY } from '../../dev/devConfig.js';
import { ALL_ROLES, type Member } from '../../src/features/accounts/accounts.tables.js';
import { createMember, createSession } from '../factories/accounts.js';
import type { HttpReply } from './httpRequest.js';
import { listFields, OPERATIONS, type Field, type Operation } from './openApi.js';
import { setUpOperationServer } from './operationServer.js';
import { getValueAt, setValueAt, type RequestInput } from './requestInput.js';
import { prepareRequest, VALID_REQUESTS, type PreparedRequest } from './validRequests.js';

/** Every business shares the catalog and its reviews. Any other id counts as a business's own. */
const SHARED_ID_FIELD = /^(categoryId|productId|productIds|preferredProductIds|replacementProductId)$/;
const SHARED_RESOURCE_PATH = /^\/(products|reviews)\/\{id\}/;
/** A code names a package as its id does. */
const PACKAGE_CODE_FIELDS = ['matchScan query.code', 'recordReceipt body.scannedCode'];
const FILTERED_LISTS = ['listOrders'];

const server = setUpOperationServer();

function isTenantField(operation: Operation, { path, schema }: Field) {
  if (PACKAGE_CODE_FIELDS.includes(`${operation.id} ${path.join('.')}`)) return true;
  if (path[0] === 'params' && SHARED_RESOURCE_PATH.test(operation.path)) return false;
  return schema.format === 'uuid' && !path.some(key => SHARED_ID_FIELD.test(String(key)));
}

let rowVersionsSql: string;

// Every insert, update and delete changes a table's row count or the transaction id (xmin) of a row.
beforeAll(async () => {
  const { rows } = await server.database.$client.query(`
    select string_agg(format('select %L as name, count(*), sum(xmin::text::bigint) from %I.%I',
      tablename, schemaname, tablename), ' union all ') || ' order by name' as text
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  rowVersionsSql = rows[0].text;
});

async function readRowVersions() {
  return (await server.database.$client.query({ name: 'read_row_versions', text: rowVersionsSql })).rows;
}

async function sendWithoutEffect(operation: Operation, input: RequestInput, token?: string): Promise<HttpReply> {
  const rowVersions = await readRowVersions();
  const reply = await server.sendInput(operation, input, token);
  expect(await readRowVersions()).toEqual(rowVersions);
  return reply;
}

async function createColleagueToken({ caller }: PreparedRequest, values: Partial<Member>) {
  const colleague = await createMember(server.database, { id: caller.businessId }, values);
  return (await createSession(server.database, colleague)).accessToken;
}

test('the table of valid requests covers exactly the operations of openapi.json', () => {
  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(OPERATIONS.map(operation => operation.id).sort());
});

describe.each(OPERATIONS)('$id', operation => {
  let request: PreparedRequest;
  beforeAll(async () => {
    request = await server.prepareRequest(operation);
  });
  const getStatusFor = async (token?: string) => (await sendWithoutEffect(operation, request.input, token)).status;

  if (operation.access !== 'public') {
    test('refuses a request without a token', async () => {
      expect(await getStatusFor(undefined)).toBe(401);
    });
  }

  if (operation.access === 'operator') {
    test("refuses an admin's token", async () => {
      expect(await getStatusFor(await createColleagueToken(request, { roles: [...ALL_ROLES] }))).toBe(401);
    });
  }

  if (operation.access === 'member') {
    test('refuses the operator key', async () => {
      expect(await getStatusFor(DEV_OPERATOR_API_KEY)).toBe(401);
    });

    test('refuses a removed member whose session is still stored', async () => {
      const token = await createColleagueToken(request, { roles: [...ALL_ROLES], status: 'removed' });

      expect(await getStatusFor(token)).toBe(401);
    });

    test.each(ALL_ROLES.filter(role => !operation.roles.includes(role)))('refuses the %s role', async role => {
      expect(await getStatusFor(await createColleagueToken(request, { roles: [role] }))).toBe(403);
    });

    const paths = listFields(operation)
      .filter(field => isTenantField(operation, field))
      .map(field => field.path);
    const pathSets = [...paths.map(path => [path]), ...(paths.length > 1 ? [paths] : [])];
    for (const pathSet of pathSets) {
      test(`gives no access to another business through ${pathSet.map(path => path.join('.'))}`, async () => {
        const foreignInput = (await server.prepareRequest(operation)).input;
        const input = pathSet.reduce((result, path) => {
          expect(getValueAt(foreignInput, path), 'The valid request must set every id').toBeDefined();
          return setValueAt(result, path, getValueAt(foreignInput, path));
        }, request.input);

        const { status, content } = await sendWithoutEffect(operation, input, request.token);

        if (FILTERED_LISTS.includes(operation.id)) expect(JSON.parse(content).items).toEqual([]);
        else expect([404, 422], content).toContain(status);
      });
    }
  }

  // Last, because it uses up the rows that the refusals left unchanged.
  test('accepts the valid request', async () => {
    const { status, content } = await server.sendInput(operation, request.input, request.token);

    expect(status, content).toBeLessThan(300);
  });
});

test("no list shows a new business another business's rows", async () => {
  const lists = OPERATIONS.filter(
    ({ access, method, path }) => access === 'member' && method === 'GET' && !path.includes('{'),
  );
  const foreignTenant = await server.createTenant();
  const fixtureIds = ['getApproval', 'recordReceipt', 'getList', 'getCart', 'deleteApprovalRule', 'deletePolicy'];
  fixtureIds.push('resendInvite', 'getCredentialDocument', 'getExemptionDocument', 'getAccountingStatus');
  for (const id of fixtureIds) await VALID_REQUESTS[id](foreignTenant);
  const foreignIds = await listRowIds(foreignTenant.business.id);
  const tenant = await server.createTenant();

  for (const operation of lists) {
    const { input, token } = await prepareRequest(operation, tenant);
    const { content } = await server.sendInput(operation, input, token);
    const leakedIds = foreignIds.filter(id => content.includes(id));

    expect(leakedIds, operation.id).toEqual([]);
  }
});

async function listRowIds(businessId: string): Promise<string[]> {
  const { rows: tables } = await server.database.$client.query(`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name in ('id', 'business_id') and data_type = 'uuid'
    group by table_name having count(*) = 2`);
  const selects = tables.map(table => `select id from ${table.table_name} where business_id = $1`);
  const { rows } = await server.database.$client.query(selects.join(' union '), [businessId]);
  return [businessId, ...rows.map(row => row.id)];
}
