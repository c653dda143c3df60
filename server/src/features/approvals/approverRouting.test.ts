import { expect, test } from 'vitest';
import { selectApprovers } from './approverRouting.js';

const buildCandidate = (id, roles) => ({ id, displayName: id, roles });
const [lead, director, admin] = [
  buildCandidate('lead', ['approver']),
  buildCandidate('director', ['approver']),
  buildCandidate('admin', ['admin']),
];
const rules = [
  { thresholdAmountCents: 5000, approverIds: ['director'] },
  { thresholdAmountCents: 1000, approverIds: ['lead'] },
];

test('selects the approvers of the highest matching rule', () => {
  expect(selectApprovers([lead, director, admin], rules, { buyerId: 'buyer', totalCents: 5000 })).toEqual([director]);
});

test('selects all approvers when no rule matches', () => {
  expect(selectApprovers([lead, director, admin], rules, { buyerId: 'buyer', totalCents: 999 })).toEqual([
    lead,
    director,
  ]);
});

test("selects the other approvers when the buyer is the rule's only one", () => {
  expect(selectApprovers([lead, director, admin], rules, { buyerId: 'director', totalCents: 5000 })).toEqual([lead]);
});

test('selects the admins when the buyer is the only approver', () => {
  expect(selectApprovers([lead, admin], rules, { buyerId: 'lead', totalCents: 5000 })).toEqual([admin]);
});

test('selects nobody when the buyer is alone', () => {
  expect(selectApprovers([admin], rules, { buyerId: 'admin', totalCents: 5000 })).toEqual([]);
});
