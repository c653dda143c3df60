import { screen } from '@testing-library/react-native';
import { buildOrder } from '../../../test/factories/order';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Order } from '../../types/orders';
import { ConfirmationScreen } from './ConfirmationScreen';

function renderConfirmation(order: Order) {
  return renderScreen(ConfirmationScreen, {
    params: { orderId: order.id },
    routes: { [`GET /orders/${order.id}`]: order },
  });
}

test('a placed order shows when it is expected', async () => {
  await renderConfirmation(buildOrder({ estimatedDeliveryDate: '2027-01-14' }));

  expect(await screen.findByText('Expected Thu, Jan 14')).toBeOnTheScreen();
});

test('a pending order shows who reviews it', async () => {
  await renderConfirmation(buildOrder({ status: 'pending_approval', placedAt: null, waitingForNames: ['Ana', 'Ben'] }));

  expect(await screen.findByText('Ana or Ben reviews it')).toBeOnTheScreen();
});
