import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories/member';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import { BusinessProfileScreen } from './BusinessProfileScreen';

const TIME_ZONE_ROUTE = { 'GET /time-zones': { items: ['UTC'], nextCursor: null } };

test('saving sends the whole profile', async () => {
  const member = buildMember();
  const { api } = await renderScreen(BusinessProfileScreen, {
    member,
    routes: { ...TIME_ZONE_ROUTE, 'PUT /business': member },
  });
  await fillField('Business name', 'Elm Studio');

  await pressButton('Save changes');

  await screen.findByText('Business profile saved');
  expect(api.getRequests('PUT /business')).toMatchObject([
    { body: { businessName: 'Elm Studio', businessType: 'company', timeZone: 'America/Los_Angeles' } },
  ]);
});

test("closing with an open order shows the server's refusal", async () => {
  const refusal = buildErrorReply(409, 'open_orders', '1 order is still open.');
  await renderScreen(BusinessProfileScreen, { routes: { ...TIME_ZONE_ROUTE, 'POST /business/close': refusal } });
  await pressButton(/Close business/);
  await fillField('Your password', 'correct horse');

  await pressButton('Close for good');

  expect(await screen.findByText('1 order is still open.')).toBeOnTheScreen();
});

test('a buyer has no access', async () => {
  await renderScreen(BusinessProfileScreen, { member: buildMember({ roles: ['buyer'] }) });

  expect(screen.getByText("You don't have access")).toBeOnTheScreen();
});
