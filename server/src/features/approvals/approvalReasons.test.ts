import { expect, test } from 'vitest';
import { getApprovalReasons } from './approvalReasons.js';

const getCodes = facts =>
  getApprovalReasons({
    totalCents: 1000,
    currency: 'USD',
    approvalLimitCents: null,
    rules: [],
    products: [],
    ...facts,
  }).map(reason => reason.code);

test.each([
  [null, 900_000, []],
  [0, 100, ['over_limit']],
  [50_000, 50_000, []],
  [50_000, 50_001, ['over_limit']],
])('a limit of %s with a total of %i gives %j', (approvalLimitCents, totalCents, expectedCodes) => {
  expect(getCodes({ approvalLimitCents, totalCents })).toEqual(expectedCodes);
});

test.each([
  [99_999, []],
  [100_000, ['over_threshold']],
])('a threshold of 100000 with a total of %i gives %j', (totalCents, expectedCodes) => {
  expect(getCodes({ totalCents, rules: [{ thresholdAmountCents: 100_000, approverIds: [] }] })).toEqual(expectedCodes);
});

test('an order that uses exactly the rest of the budget needs no approval', () => {
  expect(getCodes({ costCentre: { name: 'IT', budget: { month: 'January', remainingCents: 1000 } } })).toEqual([]);
});

test('lists every rule that an order breaks', () => {
  const codes = getCodes({
    approvalLimitCents: 500,
    rules: [{ thresholdAmountCents: 500, approverIds: [] }],
    products: [{ title: 'Pods', policyStatus: 'non_preferred' }],
    costCentre: { name: 'IT', budget: { month: 'January', remainingCents: 999 } },
  });

  expect(codes).toEqual(['over_limit', 'over_threshold', 'non_preferred', 'over_budget']);
});
