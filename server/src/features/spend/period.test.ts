import { expect, test } from 'vitest';
import { getDayEnd, getPreviousPeriod, resolvePeriod } from './period.js';

test('defaults to the six calendar months that end today', () => {
  expect(resolvePeriod({}, '2027-01-10')).toEqual({ from: '2026-08-01', to: '2027-01-10' });
});

test.each([
  ['2027-03-01', '2027-03-10', '2027-02-01', '2027-02-10'],
  ['2027-02-01', '2027-02-28', '2027-01-01', '2027-01-31'],
  ['2026-08-01', '2027-01-10', '2026-02-01', '2026-07-10'],
  ['2027-03-08', '2027-03-14', '2027-03-01', '2027-03-07'],
])('compares %s to %s with %s to %s', (from, to, previousFrom, previousTo) => {
  expect(getPreviousPeriod({ from, to })).toEqual({ from: previousFrom, to: previousTo });
});

test('ends a day at local midnight when daylight saving time starts', () => {
  expect(getDayEnd('2027-03-14', 'America/New_York')).toEqual(new Date('2027-03-15T04:00Z'));
});
