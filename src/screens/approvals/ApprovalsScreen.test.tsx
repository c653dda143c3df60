import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/checkout';
import { buildApproval } from '../../../test/factories/governance';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { ApprovalsScreen } from './ApprovalsScreen';

function renderQueue(approvals, routes = {}) {
  return renderScreen(ApprovalsScreen, {
    routes: {
      'GET /approvals': buildPage(approvals),
      'GET /approvals/count': { waitingCount: approvals.length },
      ...routes,
    },
  });
}

test('a waiting order shows the rule that it breaks', async () => {
  await renderQueue([buildApproval()]);

  expect(await screen.findByText('Over the $500.00 limit per order')).toBeOnTheScreen();
});

test('a waiting order shows how far it takes the budget over', async () => {
  const budget = { month: 'January', budgetCents: 100_000, committedCents: 112_000, remainingCents: -12_000 };

  await renderQueue([buildApproval({ budget })]);

  expect(await screen.findByText('$120.00 over after this')).toBeOnTheScreen();
});

test("a refused approval shows the server's message on its card", async () => {
  const refusal = buildErrorReply(409, 'product_blocked', 'Your business blocks Furniture');
  await renderQueue([buildApproval()], { 'POST /orders/order-1/approve': refusal });

  fireEvent.press(await screen.findByRole('button', { name: 'Approve TC-1051' }));

  expect(await screen.findByText('Your business blocks Furniture')).toBeOnTheScreen();
});

test('an empty queue says that nothing waits', async () => {
  await renderQueue([]);

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});
