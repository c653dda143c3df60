import type { Executor } from '../../database/database.js';
import { sumBy } from '../../utils/money.js';
import { getUnitPriceCents } from '../catalog/pricing.js';
import { listProductSummaries, type BuyerContext } from '../catalog/productSummaries.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import { calculateLineTaxes } from '../tax/calculateLineTaxes.js';
import type { CartLine } from './cart.schemas.js';
import type { StoredLine } from './cartRows.js';
import { loadCart, type StoredCart } from './loadCart.js';
import { findPurchaseProblem } from './purchaseProblems.js';

export type PricedLine = Omit<CartLine, 'preferredAlternative'>;
type TaxedLine = PricedLine & { taxCents: number; isTaxExempt: boolean };

export interface PricedCart extends Omit<StoredCart, 'lines'> {
  lines: PricedLine[];
  subtotalCents: number;
  savingsCents: number;
}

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

/** Prices the member's cart at today's prices, in the region of its address. */
export async function priceCart(executor: Executor, context: BuyerContext): Promise<PricedCart> {
  const cart = await loadCart(executor, context);
  const productIds = cart.lines.map(line => line.productId);
  const products = await listProductSummaries(executor, context, productIds);
  const productsById = new Map(products.map(product => [product.id, product]));
  const lines = cart.lines.flatMap(line => {
    const product = productsById.get(line.productId);
    return product ? priceLine(line, product) : [];
  });
  return {
    ...cart,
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
