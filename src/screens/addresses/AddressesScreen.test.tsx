import { fireEvent, screen } from '@testing-library/react-native';
import { buildAddress, buildPage } from '../../../test/factories/checkout';
import { buildMember } from '../../../test/factories/member';
import { renderScreen } from '../../../test/support/renderScreen';
import { AddressesScreen } from './AddressesScreen';

const address = buildAddress();

test('a buyer sees addresses but cannot edit them', async () => {
  await renderScreen(AddressesScreen, {
    member: buildMember({ roles: ['buyer'] }),
    routes: { 'GET /addresses': buildPage([address]) },
  });

  expect(await screen.findByText('410 Pier Road, Oakland, CA 94607')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit Head office' })).toBeNull();
});

test('a confirmed removal takes the address off the list', async () => {
  const { api } = await renderScreen(AddressesScreen, {
    routes: { 'GET /addresses': buildPage([address]), [`DELETE /addresses/${address.id}`]: {} },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Remove Head office' }));
  api.routes['GET /addresses'] = buildPage([]);

  fireEvent.press(screen.getByRole('button', { name: 'Remove address' }));

  expect(await screen.findByText('No delivery address yet')).toBeOnTheScreen();
});
