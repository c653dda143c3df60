import { fireEvent, screen } from '@testing-library/react-native';
import { buildInvitedMember, buildTeamMember } from '../../../test/factories/team';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import type { TeamMember } from '../../types/team';
import { TeamMemberScreen } from './TeamMemberScreen';

function renderMember(member: TeamMember, routes: Record<string, unknown> = {}) {
  return renderScreen(TeamMemberScreen, {
    params: { memberId: member.id },
    routes: { [`GET /team/members/${member.id}`]: { member, pendingOrderCount: 2 }, ...routes },
  });
}

test('a refused change of roles is shown and the selection is kept', async () => {
  const member = buildTeamMember({ roles: ['buyer', 'admin'] });
  await renderMember(member, { [`PUT /team/members/${member.id}`]: buildErrorReply(409, 'last_admin', 'Last admin.') });
  fireEvent.press(await screen.findByRole('checkbox', { name: /Admin/ }));

  await pressButton('Save changes');

  expect(await screen.findByText('Last admin.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Admin/ })).not.toBeChecked();
});

test('removal shows the count of pending orders before it asks', async () => {
  await renderMember(buildTeamMember());

  await pressButton(/Remove from team/);

  expect(await screen.findByText('2 orders waiting for approval will be cancelled.')).toBeOnTheScreen();
});

test('an invite is revoked after a confirmation', async () => {
  const member = buildInvitedMember();
  await renderMember(member, { [`DELETE /team/invites/${member.id}`]: {} });
  await pressButton(/Revoke invite/);

  await pressButton('Revoke');

  expect(await screen.findByText('Invite revoked')).toBeOnTheScreen();
});
