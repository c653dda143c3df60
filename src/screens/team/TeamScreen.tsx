import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdminOnlyView } from '../../components/shared/AdminOnlyView';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { StickyFooter } from '../../components/shared/StickyFooter';
import { TextField } from '../../components/shared/TextField';
import { TopBar } from '../../components/shared/TopBar';
import { TeamMemberCard } from '../../components/team/TeamMemberCard';
import { useDebouncedValue } from '../../hooks/core/useDebouncedValue';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import { useTeamQuery } from '../../hooks/team/useTeam';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';
import type { TeamPage } from '../../types/team';
import { hasRole } from '../../utils/roles';
import { formatCount } from '../../utils/text';

const MAX_TEAM_SIZE_WITHOUT_SEARCH = 8;

function formatTeamSize({ activeCount, invitedCount }: TeamPage): string {
  const memberText = formatCount(activeCount, 'member');
  return invitedCount > 0 ? `${memberText} · ${formatCount(invitedCount, 'invite')}` : memberText;
}

export function TeamScreen({ navigation }: AppScreenProps<'Team'>): ReactElement {
  const self = useMember();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const teamQuery = useTeamQuery(useDebouncedValue(searchText.trim()));
  const firstPage = teamQuery.data?.pages[0];
  const teamSize = firstPage ? firstPage.activeCount + firstPage.invitedCount : 0;
  const inviteAction = {
    label: 'Invite a colleague',
    icon: 'account-plus-outline',
    isDisabled: isOffline,
    onPress: () => navigation.navigate('InviteMember'),
  } as const;

  if (!hasRole(self, 'admin')) {
    return <AdminOnlyView title="Team" message="Only admins can see and manage the team." />;
  }

  return (
    <Screen>
      <TopBar title="Team" subtitle={firstPage && formatTeamSize(firstPage)} />
      <OfflineBanner message="Reconnect to change the team." />
      {(teamSize > MAX_TEAM_SIZE_WITHOUT_SEARCH || searchText !== '') && (
        <View style={styles.search}>
          <TextField
            label="Search the team"
            icon="magnify"
            placeholder="Name or e-mail"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={254}
            enterKeyHint="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {teamSize === 1 ? (
        <ScrollContent onRefresh={teamQuery.refetch}>
          <EmptyState
            illustration="team"
            title="It's just you so far"
            message="Invite colleagues to buy, approve and receive, each with their own roles and limit."
            action={inviteAction}
          />
        </ScrollContent>
      ) : (
        <PagedList
          query={teamQuery}
          keyExtractor={member => member.id}
          renderItem={({ item }) => <TeamMemberCard member={item} isSelf={item.id === self.id} />}
          skeleton={<ListSkeleton rowCount={6} rowHeight={100} />}
          empty={
            <EmptyState
              illustration="search"
              title="Nobody matches"
              message="Try another name or e-mail address."
              action={{ label: 'Clear search', onPress: () => setSearchText('') }}
            />
          }
        />
      )}
      {teamSize > 1 && (
        <StickyFooter>
          <Button {...inviteAction} />
        </StickyFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
