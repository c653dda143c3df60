import type { Database } from '../../../server/src/database/database.js';
import type { Member } from '../../../server/src/features/accounts/accounts.tables.js';
import { costCentres } from '../../../server/src/features/costCentres/costCentres.tables.js';
import { policies } from '../../../server/src/features/policies/policies.tables.js';
import { createBusiness, createMember, FAR_FUTURE } from '../../../server/test/factories/accounts.js';
import { createAddress } from '../../../server/test/factories/addresses.js';
import { createExemption } from '../../../server/test/factories/documents.js';
import { createOrder } from '../../../server/test/factories/orders.js';
import { addToCart } from '../../browser/support/cartSteps.js';

async function findProduct(database: Database, sku: string): Promise<{ id: string; categoryId: string }> {
  const { rows } = await database.$client.query('select id, category_id as "categoryId" from products where sku = $1', [sku]);
  return rows[0];
}

export async function fillCart(database: Database, buyer: Member, quantitiesBySku: Record<string, number>) {
  for (const [sku, quantity] of Object.entries(quantitiesBySku)) {
    await addToCart(database, buyer, (await findProduct(database, sku)).id, quantity);
  }
}

/** Orders a seeded product. The factory's default would add a product to the catalogue that other scenes show. */
export async function createPaperOrder(database: Database, buyer: Member) {
  const paper = await findProduct(database, 'PAP-101');
  return createOrder(database, buyer, { lines: [{ productId: paper.id, quantity: 1 }] });
}

/** A business of the scene's own, so that its cart and orders affect no other scene. */
export async function createStudio(database: Database, buyerValues: Partial<Member> = {}) {
  const business = await createBusiness(database, { premiumUntil: FAR_FUTURE });
  const businessId = business.id;
  await createAddress(database, business, {
    city: 'Oakland',
    postalCode: '94607',
    regionCode: 'US-CA',
    contactName: 'Front Desk',
    contactPhone: '+1 510 555 0142',
    deliveryInstructions: 'Use the loading dock on the north side.',
    lat: 37.7955,
    lng: -122.2786,
  });
  await createAddress(database, business, {
    label: 'Austin workshop',
    lines: '88 Foundry Lane',
    city: 'Austin',
    postalCode: '78702',
    regionCode: 'US-TX',
    lat: 30.2621,
    lng: -97.7226,
  });
  await createExemption(database, business, { expiresAt: `${new Date().getFullYear() + 1}-06-30` });
  await database.insert(costCentres).values([
    { businessId, name: 'Operations', monthlyBudgetCents: 186_000 },
    { businessId, name: 'Marketing', monthlyBudgetCents: 40_000 },
  ]);
  const coffee = await findProduct(database, 'BRK-101');
  await database.insert(policies).values({ businessId, kind: 'prefer', categoryId: coffee.categoryId, preferredProductIds: [coffee.id] });
  await createMember(database, business, { displayName: 'Ana Ortiz', roles: ['approver'] });
  return createMember(database, business, { approvalLimitCents: 50_000, ...buyerValues });
}
