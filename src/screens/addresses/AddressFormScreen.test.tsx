import { screen } from '@testing-library/react-native';
import { buildAddress, buildPage } from '../../../test/factories/checkout';
import { SAN_FRANCISCO } from '../../../test/fakes/fakeLocationSource';
import { buildErrorReply, type ApiRoutes } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import { AddressFormScreen } from './AddressFormScreen';

const address = buildAddress();
const UPDATE_ROUTE = `PUT /addresses/${address.id}`;

async function renderForm(addressId: string | undefined, routes: ApiRoutes = {}) {
  const rendered = await renderScreen(AddressFormScreen, {
    params: { addressId },
    routes: {
      'GET /addresses': buildPage([address]),
      'GET /regions': buildPage([{ regionCode: 'US-CA', regionName: 'California' }]),
      ...routes,
    },
  });
  await screen.findByLabelText('Street address');
  return rendered;
}

test('an address cannot be saved without a region', async () => {
  await renderForm(undefined);

  await pressButton('Save address');

  expect(await screen.findByText('Choose a state or region.')).toBeOnTheScreen();
});

test('"Use my current location" stores the coordinates', async () => {
  const { api } = await renderForm(address.id, { [UPDATE_ROUTE]: address });
  await pressButton('Use my current location');
  await screen.findByText('Location added');

  await pressButton('Save address');

  await screen.findByText('Address saved');
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toMatchObject(SAN_FRANCISCO);
});

test('a denied location permission offers Settings', async () => {
  const { device } = await renderForm(undefined);
  device.permissions.setPromptAnswer('denied');

  await pressButton('Use my current location');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test("the server's refusal of a field appears beside it", async () => {
  const fields = { regionCode: "We don't deliver there yet." };
  await renderForm(address.id, {
    [UPDATE_ROUTE]: buildErrorReply(422, 'invalid_input', 'Check the form.', { fields }),
  });

  await pressButton('Save address');

  expect(await screen.findByText("We don't deliver there yet.")).toBeOnTheScreen();
});
