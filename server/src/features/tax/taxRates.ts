import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, type Executor } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { getAddress } from '../addresses/addresses.js';
import { taxRates, type TaxRate } from './tax.tables.js';

export function createMissingTaxRateError(regionCode: string): ApiError {
  return new ApiError(422, 'tax_rate_missing', `We don't deliver to ${regionCode} yet. Choose another address.`);
}

export function listTaxRates(executor: Executor): Promise<TaxRate[]> {
  return executor.select().from(taxRates).orderBy(taxRates.regionName);
}

export async function getAddressTaxRate({ database, business }: MemberContext, addressId: string): Promise<TaxRate> {
  const { regionCode } = await getAddress(database, business.id, addressId);
  const [taxRate] = await database.select().from(taxRates).where(eq(taxRates.regionCode, regionCode));
  if (!taxRate) throw createMissingTaxRateError(regionCode);
  return taxRate;
}

export async function setTaxRate(executor: Executor, taxRate: TaxRate): Promise<TaxRate> {
  return getOnlyRow(
    await executor
      .insert(taxRates)
      .values(taxRate)
      .onConflictDoUpdate({ target: taxRates.regionCode, set: taxRate })
      .returning(),
  );
}
