import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { TeamMember } from '../../types/team';
import { formatRoles } from '../../utils/memberLabels';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Card } from '../shared/Card';
import { Icon } from '../shared/Icon';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';
import { AccessBadges } from './AccessBadges';
import { InviteBadge } from './InviteBadge';

export function TeamMemberCard({ member, isSelf }: { member: TeamMember; isSelf: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const isStacked = useIsStackedLayout();
  const { invite, email, displayName } = member;
  return (
    <Card onPress={() => navigation.navigate('TeamMember', { memberId: member.id })} style={styles.card}>
      {!isStacked && <Avatar name={displayName} background={invite ? 'neutralTint' : 'brandTint'} />}
      <View style={styles.texts}>
        <AppText variant="bodyLarge" weight="semiBold" numberOfLines={2}>
          {invite ? email : displayName}
          {isSelf && <AppText color="textSecondary"> (you)</AppText>}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
          {invite ? formatRoles(member.roles) : email}
        </AppText>
        {invite ? <InviteBadge invite={invite} /> : <AccessBadges access={member} />}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.sm },
  texts: { flex: 1 },
  subtitle: { marginBottom: spacing.sm },
});
