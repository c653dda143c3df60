import { fireEvent, screen } from '@testing-library/react-native';
import { buildApproval } from '../../../test/factories/governance';
import { renderScreen } from '../../../test/support/renderScreen';
import { ApprovalDetailScreen } from './ApprovalDetailScreen';

function renderDetail(approval) {
  return renderScreen(ApprovalDetailScreen, {
    params: { orderId: 'order-1' },
    routes: { 'GET /approvals/order-1': approval, 'POST /orders/order-1/approve': approval },
  });
}

test('an approval carries the typed note', async () => {
  const { api } = await renderDetail(buildApproval());
  fireEvent.changeText(await screen.findByLabelText('Note with your approval (optional)'), 'Fine this once');

  fireEvent.press(screen.getByRole('button', { name: 'Approve TC-1051' }));

  await screen.findByText('Order TC-1051 approved');
  expect(api.getRequests('POST /orders/order-1/approve')[0].body).toEqual({ note: 'Fine this once' });
});

test('an order that a colleague decided shows the outcome instead of the buttons', async () => {
  await renderDetail(buildApproval({ status: 'placed', approverName: 'Sam', canDecide: false }));

  expect(await screen.findByText('Approved by Sam')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve TC-1051' })).toBeNull();
});
