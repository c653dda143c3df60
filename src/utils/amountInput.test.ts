import { amountSchema, optionalAmountSchema, parseAmountCents } from './amountInput';

test.each([
  ['500', 50000],
  ['500.5', 50050],
  ['19.99', 1999],
  ['.75', 75],
  [' 12. ', 1200],
  ['1,500.25', 150025],
  ['1.500,25', 150025],
])('parses "%s" as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test('reads a comma from a comma keypad as the decimal separator', () => {
  expect(amountSchema.parse('500,50')).toBe(50050);
});

test.each(['1,500', '1.500', '-5', '1e3', '.', '5 0', 'ten'])('rejects "%s" and names the accepted form', text => {
  expect(amountSchema.safeParse(text).error?.issues[0]?.message).toMatch(/at most two decimals/);
});

test('rejects an amount of ten million', () => {
  expect(amountSchema.safeParse('10000000').error?.issues[0]?.message).toBe('Enter an amount below 10,000,000.');
});

test('an empty optional amount is null, not zero', () => {
  expect(optionalAmountSchema.parse(' ')).toBeNull();
});
