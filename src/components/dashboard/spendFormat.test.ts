import { formatCompactMoney, formatShare, getChangePercent } from './spendFormat';

test.each([
  [0, '$0'],
  [84_049, '$840'],
  [520_000, '$5.2K'],
  [99_999_900, '$1M'],
  [123_456_789, '$1.2M'],
])('formats %i cents as %s', (cents, expected) => {
  expect(formatCompactMoney(cents)).toBe(expected);
});

test('a share that rounds to zero is shown as under 1%', () => {
  expect(formatShare(1, 1000)).toBe('<1%');
});

test('there is no change to show without previous spend', () => {
  expect(getChangePercent(1000, 0)).toBeNull();
});
