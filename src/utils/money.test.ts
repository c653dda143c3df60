import { formatMoney, getCurrencySymbol, setDeploymentCurrency } from './money';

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
