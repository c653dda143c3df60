import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories/member';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import { AcceptInviteScreen } from './AcceptInviteScreen';

const params = { token: 'abc' };
const routes = {
  'POST /invites/preview': {
    email: 'riley@example.com',
    businessName: 'Elm School',
    inviterName: 'Alex',
    roles: ['buyer'],
    approvalLimitCents: 50_000,
    currency: 'EUR',
  },
  'POST /invites/accept': buildErrorReply(409, 'already_in_business', "You're already a member of Northgate."),
};

test("the limit is shown in the invite's currency", async () => {
  await renderScreen(AcceptInviteScreen, { member: null, params, routes });

  expect(await screen.findByText('Up to €500.00 an order')).toBeOnTheScreen();
});

test('another signed-in member is warned that they will be signed out', async () => {
  await renderScreen(AcceptInviteScreen, { member: buildMember(), params, routes });

  expect(await screen.findByText(/You're signed in as dana@example.com/)).toBeOnTheScreen();
});

test('a conflict is shown and the input is kept', async () => {
  await renderScreen(AcceptInviteScreen, { member: null, params, routes });
  await fillField('Your name', 'Riley');
  await fillField('Choose a password', 'a long new password');

  await pressButton('Join the team');

  expect(await screen.findByText("You're already a member of Northgate.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Riley');
});
