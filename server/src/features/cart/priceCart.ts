import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Executor } from '../../database/database.js';
import { sumBy } from '../../utils/money.js';
import { members } from '../accounts/accounts.tables.js';
import { addresses, type Address } from '../addresses/addresses.tables.js';
import { getUnitPriceCents } from '../catalog/pricing.js';
import { listProductSummaries, type BuyerContext } from '../catalog/productSummaries.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import { calculateLineTaxes } from '../tax/calculateLineTaxes.js';
import { taxRates, type TaxRate } from '../tax/tax.tables.js';
import type { CartLine } from './cart.schemas.js';
import { carts } from './cart.tables.js';
import { cartAddressId } from './cartAddress.js';
import { listStoredLines, type StoredLine } from './cartRows.js';
import { findPurchaseProblem } from './purchaseProblems.js';

export type PricedLine = Omit<CartLine, 'preferredAlternative'>;
export type TaxedLine = PricedLine & { taxCents: number; isTaxExempt: boolean };

export interface PricedCart {
  lines: PricedLine[];
  subtotalCents: number;
  savingsCents: number;
  address: Address | null;
  taxRate: TaxRate | null;
  notices: string[];
}

const getHeaderQuery = definePreparedQuery(executor =>
  executor
    .select({ address: addresses, taxRate: taxRates, notices: carts.notices })
    .from(members)
    .leftJoin(carts, eq(carts.memberId, members.id))
    .leftJoin(addresses, eq(addresses.id, cartAddressId))
    .leftJoin(taxRates, eq(taxRates.regionCode, addresses.regionCode))
    .where(eq(members.id, sql.placeholder('memberId')))
    .prepare('get_cart_header'),
);

function priceLine(line: StoredLine, product: ProductSummary): PricedLine {
  const unitPriceCents = getUnitPriceCents(product.priceTiers, line.quantity);
  return {
    productId: product.id,
    product,
    quantity: line.quantity,
    unitPriceCents,
    previousUnitPriceCents: line.unitPriceCents === unitPriceCents ? null : line.unitPriceCents,
    totalCents: unitPriceCents * line.quantity,
    savingsCents: Math.max(0, product.basePriceCents - unitPriceCents) * line.quantity,
    problem: findPurchaseProblem(product, line.quantity),
  };
}

/** Prices the member's lines at today's prices, in the region of the cart's address. */
export async function priceLines(executor: Executor, context: BuyerContext): Promise<PricedLine[]> {
  const storedLines = await listStoredLines(executor, context.member);
  const productIds = storedLines.map(line => line.productId);
  const products = await listProductSummaries(executor, context, productIds);
  const productsById = new Map(products.map(product => [product.id, product]));
  return storedLines.flatMap(line => {
    const product = productsById.get(line.productId);
    return product ? priceLine(line, product) : [];
  });
}

export async function priceCart(executor: Executor, context: BuyerContext): Promise<PricedCart> {
  const { member, business } = context;
  const header = getOnlyRow(await getHeaderQuery(executor).execute({ memberId: member.id, businessId: business.id }));
  const lines = await priceLines(executor, context);
  return {
    ...header,
    notices: header.notices ?? [],
    lines,
    subtotalCents: sumBy(lines, line => line.totalCents),
    savingsCents: sumBy(lines, line => line.savingsCents),
  };
}

export function addTaxes(lines: PricedLine[], ratePpm: number, isExemptionApplied: boolean): TaxedLine[] {
  const isTaxExempt = (line: PricedLine): boolean => isExemptionApplied && line.product.taxExemptEligible;
  const taxableAmountsCents = lines.map(line => (isTaxExempt(line) ? 0 : line.totalCents));
  const lineTaxes = calculateLineTaxes(taxableAmountsCents, ratePpm);
  return lines.map((line, index) => ({ ...line, taxCents: lineTaxes[index] ?? 0, isTaxExempt: isTaxExempt(line) }));
}
