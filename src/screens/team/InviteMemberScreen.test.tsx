import { fireEvent, screen } from '@testing-library/react-native';
import { buildInvitedMember } from '../../../test/factories/team';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import { InviteMemberScreen } from './InviteMemberScreen';

const invitedMember = buildInvitedMember();

test.each([
  ['', null],
  ['0', 0],
  ['500,50', 50_050],
])('the limit "%s" is sent as %s', async (limitText, approvalLimitCents) => {
  const { api } = await renderScreen(InviteMemberScreen, { routes: { 'POST /team/invites': invitedMember } });
  await fillField('Their work e-mail', invitedMember.email);
  await fillField('Limit per order', limitText);

  await pressButton('Send invite');

  await screen.findByText(`Invite sent to ${invitedMember.email}`);
  expect(api.getRequests('POST /team/invites')).toMatchObject([{ body: { roles: ['buyer'], approvalLimitCents } }]);
});

test('an invite needs a role', async () => {
  await renderScreen(InviteMemberScreen);
  fireEvent.press(screen.getByRole('checkbox', { name: /Buyer/ }));

  await pressButton('Send invite');

  expect(await screen.findByText('Choose at least one role.')).toBeOnTheScreen();
});

test('an open invite can be resent from the refusal', async () => {
  const routes = {
    'POST /team/invites': buildErrorReply(409, 'already_invited', 'Already invited.', { memberId: invitedMember.id }),
    [`POST /team/invites/${invitedMember.id}/resend`]: invitedMember,
  };
  await renderScreen(InviteMemberScreen, { routes });
  await fillField('Their work e-mail', invitedMember.email);
  await pressButton('Send invite');

  await pressButton('Resend their invite');

  expect(await screen.findByText(`Invite sent to ${invitedMember.email}`)).toBeOnTheScreen();
});

test('the role in the route is preselected', async () => {
  await renderScreen(InviteMemberScreen, { params: { role: 'approver' } });

  expect(screen.getByRole('checkbox', { name: /Approver/ })).toBeChecked();
});
