import { getLastMonth, getMonthWithin, getRecentMonths } from './periods';

test('the current month counts as one of the recent months', () => {
  expect(getRecentMonths(6, '2027-01-10')).toEqual({ label: 'Last 6 months', from: '2026-08-01', to: '2027-01-10' });
});

test('last month is the whole previous month, also from the 31st', () => {
  expect(getLastMonth('2027-03-31')).toMatchObject({ from: '2027-02-01', to: '2027-02-28' });
});

test('a month is cut to the days within the period', () => {
  expect(getMonthWithin('2027-01', { from: '2027-01-05', to: '2027-03-01' })).toEqual({
    from: '2027-01-05',
    to: '2027-01-31',
  });
});
