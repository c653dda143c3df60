import { buildTracking, createOrderOfProducts } from './factories/shipments.js';
import { createSoleBuyer } from './factories/team.js';
import type { TestServer } from './testServer.js';

/** A placed order of one line of 10. */
export async function createPlacedOrder(server: TestServer) {
  const { database, operator } = server;
  const account = await createSoleBuyer(server);
  const order = await createOrderOfProducts(database, account.buyer);
  const { orderLineId } = (await operator.get(`/operator/orders/${order.id}`)).body.lines[0];
  const postShipment = (body: object = {}) =>
    operator.post(`/operator/orders/${order.id}/shipments`).send({ ...buildTracking(), ...body });
  return { ...account, order, orderLineId, postShipment };
}
