import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateLineTaxes } from './calculateLineTaxes.js';

const amountsArbitrary = fc.array(fc.integer({ min: 0, max: 1_000_000_000 }), { maxLength: 30 });
const rateArbitrary = fc.integer({ min: 0, max: 200_000 });

test('rounds once for the order and allocates by largest remainder', () => {
  expect(calculateLineTaxes([1010, 1010, 1010], 82_500)).toEqual([84, 83, 83]);
});

test('rounds half a cent up', () => {
  expect(calculateLineTaxes([10], 50_000)).toEqual([1]);
});

test("line taxes sum to the order's tax", () => {
  const property = fc.property(amountsArbitrary, rateArbitrary, (amounts, ratePpm) => {
    const subtotal = amounts.reduce((sum, amount) => sum + BigInt(amount), 0n);
    const expectedTax = Number((subtotal * BigInt(ratePpm) + 500_000n) / 1_000_000n);

    expect(calculateLineTaxes(amounts, ratePpm).reduce((sum, tax) => sum + tax, 0)).toBe(expectedTax);
  });
  fc.assert(property, { seed: 1 });
});

test('allocates no tax to an exempt line', () => {
  const property = fc.property(amountsArbitrary, rateArbitrary, (amounts, ratePpm) => {
    expect(calculateLineTaxes([0, ...amounts], ratePpm)[0]).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});
