import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories/member';
import { buildInvitedMember, buildTeamMember, buildTeamPage } from '../../../test/factories/team';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { TeamScreen } from './TeamScreen';

const renderTeam = (reply: unknown) => renderScreen(TeamScreen, { routes: { 'GET /team/members': reply } });

test('a team of one shows the invite prompt', async () => {
  await renderTeam(buildTeamPage([buildTeamMember()]));

  expect(await screen.findByRole('button', { name: 'Invite a colleague' })).toBeOnTheScreen();
});

test('one expired invite is enough to show the list', async () => {
  await renderTeam(buildTeamPage([buildInvitedMember({ isExpired: true }), buildTeamMember()]));

  expect(await screen.findByText('Invite expired')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  await renderTeam(buildErrorReply(500, 'internal_error', 'Something went wrong.'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a buyer has no access', async () => {
  await renderScreen(TeamScreen, { member: buildMember({ roles: ['buyer'] }) });

  expect(screen.getByText("You don't have access")).toBeOnTheScreen();
});
