import type { ReactElement } from 'react';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { TeamMemberForm } from '../../components/team/TeamMemberForm';
import { useTeamMemberQuery } from '../../hooks/team/useTeam';
import type { AppScreenProps } from '../../navigation/routes';

export function TeamMemberScreen({ route }: AppScreenProps<'TeamMember'>): ReactElement {
  const memberQuery = useTeamMemberQuery(route.params.memberId);
  if (memberQuery.data) {
    return <TeamMemberForm member={memberQuery.data.member} />;
  }
  return (
    <Screen>
      <TopBar title="Team member" />
      <QueryView query={memberQuery} skeleton={<ListSkeleton rowCount={3} rowHeight={160} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
