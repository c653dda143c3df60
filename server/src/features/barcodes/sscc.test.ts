import { expect, test } from 'vitest';
import { createSscc } from './sscc.js';

test('pads the serial number and appends the check digit', () => {
  expect(createSscc('0614141', 42)).toBe('006141410000000425');
});

test('throws when the serial number does not fit beside the company prefix', () => {
  expect(() => createSscc('0614141', 1_000_000_000)).toThrow('serialNumber=1000000000');
});
