import type { Member } from '../src/features/accounts/accounts.tables.js';
import { createMember } from './factories/accounts.js';
import { createProduct } from './factories/catalog.js';
import { createShopper } from './shopper.js';
import type { TestServer } from './testServer.js';

/** An order of 720.00 (4 units from a stock of 10) by a buyer with a limit of 500.00, and their approver. */
export async function createPendingOrder(server: TestServer, buyerValues: Partial<Member> = {}) {
  const shopper = await createShopper(server, { approvalLimitCents: 50_000, ...buyerValues });
  const approver = await createMember(server.database, shopper.business, {
    roles: ['approver'],
    displayName: 'Approver',
  });
  const product = await createProduct(server.database, { basePriceCents: 18_000, stock: 10 });
  await shopper.addToCart(product, 4);
  const order = (await shopper.submitOrder(72_000).expect(201)).body;
  const getStatus = async () => (await shopper.client.get(`/orders/${order.id}`)).body.status;
  return {
    shopper,
    business: shopper.business,
    approver,
    approverClient: await server.signIn(approver),
    product,
    order,
    getStatus,
  };
}
