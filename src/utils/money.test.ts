import { formatCompactMoney, formatMoney, getCurrencySymbol, setDeploymentCurrency } from './money';

afterEach(() => setDeploymentCurrency('USD'));

test('formats cents with grouping and two decimals', () => {
  expect(formatMoney(123456700)).toBe('$1,234,567.00');
});

test('puts a minus sign before a negative amount', () => {
  expect(formatMoney(-500)).toBe('−$5.00');
});

test('uses the deployment currency by default', () => {
  setDeploymentCurrency('EUR');

  expect([formatMoney(1050), getCurrencySymbol()]).toEqual(['€10.50', '€']);
});

test.each([
  [0, '$0'],
  [84_049, '$840'],
  [520_000, '$5.2K'],
  [99_999_900, '$1M'],
  [123_456_789, '$1.2M'],
])('formats %i cents as %s', (cents, expected) => {
  expect(formatCompactMoney(cents)).toBe(expected);
});
