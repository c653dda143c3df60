import fastCheck from 'fast-check';
import { expect, test } from 'vitest';
import { computeCheckDigit, normalizeGtin, normalizeUpcE } from './gtin.js';

test.each(['036000291452', '0036000291452', '00036000291452'])('normalizes %s to the same 14 digits', digits => {
  expect(normalizeGtin(digits)).toBe('00036000291452');
});

test('accepts exactly one check digit for any payload', () => {
  fastCheck.assert(
    fastCheck.property(fastCheck.stringMatching(/^\d{12}$/), payload => {
      const acceptedDigits = [...'0123456789'].filter(digit => normalizeGtin(payload + digit) !== null);

      expect(acceptedDigits).toEqual([String(computeCheckDigit(payload))]);
    }),
  );
});

test.each([
  ['06543217', '00065100004327'],
  ['07832539', '00078300000259'],
  ['05432141', '00054320000011'],
  ['01111156', '00011111000056'],
])('restores the suppressed zeros of UPC-E %s', (digits, expectedGtin) => {
  expect(normalizeUpcE(digits)).toBe(expectedGtin);
});
