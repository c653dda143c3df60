import { beforeAll } from 'vitest';
import type { Product } from '../../src/features/catalog/catalog.tables.js';
import { createProduct } from '../factories/catalog.js';
import { setUpTestServer } from '../testServer.js';
import { encodeRequest, sendHttpRequest } from './httpRequest.js';
import type { Operation } from './openApi.js';
import type { RequestInput } from './requestInput.js';
import { createTenant, SAMPLE_GTIN } from './tenant.js';
import { prepareRequest, REQUIRED_ENVIRONMENT } from './validRequests.js';

/** A test server whose catalog has one product, with shortcuts for the table of valid requests. */
export function setUpOperationServer() {
  const server = setUpTestServer(REQUIRED_ENVIRONMENT);
  let product: Product;
  beforeAll(async () => {
    product = await createProduct(server.database, { gtin: SAMPLE_GTIN, stock: 1_000_000 });
  });
  const createBusinessTenant = () => createTenant(server.database, product);
  return {
    ...server,
    createTenant: createBusinessTenant,
    /** Prepares the operation's valid request in a new business. */
    prepareRequest: async (operation: Operation) => prepareRequest(operation, await createBusinessTenant()),
    sendInput: async (operation: Operation, input: RequestInput, token?: string) =>
      sendHttpRequest(server.getPort(), await encodeRequest(operation, input, token)),
  };
}
