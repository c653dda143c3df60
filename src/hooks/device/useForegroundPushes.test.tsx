import { renderScreen } from '../../../test/support/renderScreen';
import { useForegroundPushes } from './useForegroundPushes';

const message = { title: 'Order shipped', body: 'It is on its way.', path: '/app/orders/1' };

function ForegroundPushes() {
  useForegroundPushes();
  return null;
}

test('displays a push that arrives while the app is open', async () => {
  const { device } = await renderScreen(ForegroundPushes);

  device.notifications.receiveMessage(message);

  expect(device.notifications.displayedMessages).toEqual([message]);
});

test('marks cached server data as stale when a push arrives', async () => {
  const { device, queryClient } = await renderScreen(ForegroundPushes, { queryData: [[['orders'], []]] });

  device.notifications.receiveMessage(message);

  expect(queryClient.getQueryState(['orders'])?.isInvalidated).toBe(true);
});
