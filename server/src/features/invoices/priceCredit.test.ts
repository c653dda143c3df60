import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from '../../utils/money.js';
import { priceCredit } from './priceCredit.js';

test('credits a unit with its share of the tax', () => {
  const line = { quantity: 4, creditedQty: 0, unitPriceCents: 1000, taxCents: 330 };

  expect(priceCredit(line, 1)).toEqual({ subtotalCents: 1000, taxCents: 83 });
});

test("any split of a line's units into credits sums to its tax", () => {
  const quantitiesArbitrary = fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1 });
  fc.assert(
    fc.property(quantitiesArbitrary, fc.nat(1_000_000), (quantities, taxCents) => {
      const line = { quantity: sumBy(quantities, Number), unitPriceCents: 100, taxCents };

      const credits = quantities.map((quantity, index) =>
        priceCredit({ ...line, creditedQty: sumBy(quantities.slice(0, index), Number) }, quantity),
      );

      expect(sumBy(credits, credit => credit.taxCents)).toBe(taxCents);
    }),
  );
});
