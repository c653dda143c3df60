import { expect, test } from 'vitest';
import { parsePeriod } from './parsePeriod.js';

const WEDNESDAY = '2027-05-12';

test.each([
  ['what did we spend', '2027-05-01', '2027-05-12'],
  ['yesterday', '2027-05-11', '2027-05-11'],
  ['this week', '2027-05-10', '2027-05-12'],
  ['last week', '2027-05-03', '2027-05-09'],
  ['last month', '2027-04-01', '2027-04-30'],
  ['last quarter', '2027-01-01', '2027-03-31'],
  ['last year', '2026-01-01', '2026-12-31'],
  ['year to date', '2027-01-01', '2027-05-12'],
  ['the last 30 days', '2027-04-13', '2027-05-12'],
  ['the past six months', '2026-11-13', '2027-05-12'],
  ['in february', '2027-02-01', '2027-02-28'],
  ['in november', '2026-11-01', '2026-11-30'],
  ['in feb 2024', '2024-02-01', '2024-02-29'],
  ['in march last year', '2026-03-01', '2026-03-31'],
  ['since march', '2027-03-01', '2027-05-12'],
  ['in q4', '2026-10-01', '2026-12-31'],
  ['in 2025', '2025-01-01', '2025-12-31'],
])('reads "%s" as %s to %s', (text, from, to) => {
  expect(parsePeriod(text, WEDNESDAY).period).toEqual({ from, to });
});
