import { SAMPLE_TAX_RATES } from '../../dev/seed/sampleTaxRates.js';
import { getOnlyRow, type Database } from '../../src/database/database.js';
import type { Business } from '../../src/features/accounts/accounts.tables.js';
import { addresses, type Address } from '../../src/features/addresses/addresses.tables.js';
import { taxRates } from '../../src/features/tax/tax.tables.js';

/** An address in Oregon, whose sample rate is 0%. Every US state gets its sample rate, such as 6% in US-FL. */
export async function createAddress(database: Database, business: Business, values: Partial<Address> = {}) {
  await database.insert(taxRates).values(SAMPLE_TAX_RATES).onConflictDoNothing();
  const defaults = {
    label: 'Head office',
    lines: '410 Pier Road',
    city: 'Portland',
    postalCode: '97201',
    regionCode: 'US-OR',
  };
  return getOnlyRow(
    await database
      .insert(addresses)
      .values({ ...defaults, businessId: business.id, ...values })
      .returning(),
  );
}
