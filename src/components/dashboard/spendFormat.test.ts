import { formatShare, getChangePercent } from './spendFormat';

test('a share that rounds to zero is shown as under 1%', () => {
  expect(formatShare(1, 1000)).toBe('<1%');
});

test('there is no change to show without previous spend', () => {
  expect(getChangePercent(1000, 0)).toBeNull();
});
