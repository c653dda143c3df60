import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { min, set, subDays, subHours } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../src/context.js';
import { getOnlyRow } from '../../src/database/database.js';
import { listAddresses } from '../../src/features/addresses/addresses.js';
import { setCartAddress } from '../../src/features/cart/changeCart.js';
import { addItemsToCart } from '../../src/features/cart/changeCartLines.js';
import { products, type Product } from '../../src/features/catalog/catalog.tables.js';
import { quoteCheckout } from '../../src/features/checkout/quoteCheckout.js';
import { submitOrder } from '../../src/features/checkout/submitOrder.js';
import { listActiveCostCentres } from '../../src/features/costCentres/listCostCentres.js';
import type { Order } from '../../src/features/orders/orders.tables.js';
import { recordFunds } from '../../src/features/payments/businessAccounts.js';
import { listPaymentMethods } from '../../src/features/payments/paymentMethods.js';
import { createFakeClock } from '../fakes/fakeClock.js';
import { advanceSampleOrder } from './advanceSampleOrder.js';
import { SAMPLE_ORDERS, type SampleOrder } from './sampleOrders.js';
import type { DemoTeam } from './seedAccounts.js';

const PAYMENT_INTERVAL_DAYS = 30;

/** A time in office hours, and at least two hours ago. */
function getSubmitTime(sample: SampleOrder, index: number, timeZone: string): Date {
  const day = subDays(new TZDate(Date.now(), timeZone), sample.daysAgo);
  return min([set(day, { hours: 9 + (index % 5), minutes: (index * 17) % 60 }), subHours(new Date(), 2)]);
}

async function submitSampleOrder(buyer: MemberContext, sample: SampleOrder, catalog: Product[]): Promise<Order> {
  const { database, business } = buyer;
  const addressLabel = sample.buyer === 'studioLead' ? 'Austin workshop' : 'Head office';
  const address = getOnlyRow((await listAddresses(buyer)).filter(({ label }) => label === addressLabel));
  const centres = await listActiveCostCentres(database, business.id);
  const methods = await listPaymentMethods(database, buyer);
  const input = {
    addressId: address.id,
    deliveryPref: 'standard' as const,
    paymentMethodId: getOnlyRow(methods.filter(method => method.kind === 'invoice')).id,
    costCentreId: getOnlyRow(centres.filter(centre => centre.name === sample.costCentre)).id,
    isTaxExemptionApplied: true,
    purchaseOrderNumber: sample.costCentre === 'IT' ? `PO-${4400 - sample.daysAgo}` : null,
  };
  const items = Object.entries(sample.quantitiesBySku).map(([sku, quantity]) => ({
    productId: getOnlyRow(catalog.filter(product => product.sku === sku)).id,
    quantity,
  }));

  await setCartAddress(buyer, address.id);
  const { skippedItems } = await addItemsToCart(buyer, items);
  if (skippedItems.length > 0) throw new Error(`Sample order has skipped items: ${JSON.stringify(skippedItems)}`);
  const quote = await quoteCheckout(buyer, input);
  return submitOrder(buyer, { ...input, expectedTotalCents: quote.totalCents }, randomUUID());
}

async function payOpenInvoices(admin: MemberContext, reference: string): Promise<void> {
  const methods = await listPaymentMethods(admin.database, admin);
  const amountCents = -getOnlyRow(methods.filter(method => method.kind === 'invoice')).balanceCents;
  if (amountCents > 0) await recordFunds(admin, admin.business.id, { kind: 'payment', amountCents, reference });
}

/** Places a year of orders, then puts the catalog's stock back as it was imported. */
export async function seedOrders(team: DemoTeam): Promise<void> {
  const { database, business } = team.admin;
  const clock = createFakeClock();
  const actAs = (name: keyof DemoTeam): MemberContext => ({ ...team[name], clock });
  const catalog = await database.select().from(products);
  let lastPaymentDaysAgo = 365;

  for (const [index, sample] of SAMPLE_ORDERS.entries()) {
    clock.setTime(getSubmitTime(sample, index, business.timeZone));
    if (lastPaymentDaysAgo - sample.daysAgo >= PAYMENT_INTERVAL_DAYS) {
      await payOpenInvoices(actAs('admin'), `ACH-${7300 + index}`);
      lastPaymentDaysAgo = sample.daysAgo;
    }
    const buyer = actAs(sample.buyer);
    const approver = actAs(sample.buyer === 'approver' ? 'admin' : 'approver');
    const receiver = actAs(sample.buyer === 'studioLead' ? 'studioLead' : 'frontDesk');
    const order = await submitSampleOrder(buyer, sample, catalog);
    await advanceSampleOrder({ buyer, approver, receiver, clock }, order, sample.outcome);
  }

  await database.execute(sql`
    update ${products} set stock = imported.stock
    from json_to_recordset(${JSON.stringify(catalog)}) as imported(id uuid, stock integer)
    where ${products.id} = imported.id`);
}
