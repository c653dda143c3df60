import { randomUUID } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';
import type { Database } from '../../../server/src/database/database.js';
import type { Member } from '../../../server/src/features/accounts/accounts.tables.js';
import type { ShipmentDetail } from '../../../server/src/features/shipments/shipments.schemas.js';
import { createBusiness, createMember } from '../../../server/test/factories/accounts.js';
import { createAddress } from '../../../server/test/factories/addresses.js';
import { createOrder } from '../../../server/test/factories/orders.js';
import { buildReceiptBody } from '../../../server/test/factories/shipments.js';

/** A business of its own, so that a scene can ship and receive without changing the seeded one. */
export async function createWarehouseTeam(database: Database, connectApi: (member: Member) => Promise<APIRequestContext>) {
  const business = await createBusiness(database);
  await createAddress(database, business, { regionCode: 'US-CA', city: 'Oakland', postalCode: '94607', contactName: 'Front Desk' });
  const admin = await createMember(database, business, { displayName: 'Dana Brooks', roles: ['buyer', 'approver', 'admin'] });
  const api = await connectApi(admin);
  const findProduct = async (query: string): Promise<{ id: string; gtin: string }> => {
    const { items } = await (await api.get('/products', { params: { query } })).json();
    return (await api.get(`/products/${items[0].id}`)).json();
  };
  const [gloves, wipes] = [await findProduct('nitrile gloves'), await findProduct('disinfecting wipes')];
  const lines = [
    { productId: gloves.id, quantity: 4 },
    { productId: wipes.id, quantity: 6 },
  ];

  return {
    business,
    admin,
    api,
    gloves,
    placeOrder: (buyer = admin) => createOrder(database, buyer, { lines, purchaseOrderNumber: 'PO-2027-014' }),
    receiveShipment: (shipment: ShipmentDetail, counts?: Parameters<typeof buildReceiptBody>[1]) =>
      api.post('/receipts', { data: buildReceiptBody(shipment, counts), headers: { 'Idempotency-Key': randomUUID() } }),
  };
}
