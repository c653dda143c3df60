import type { ReactElement } from 'react';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatApprovalLimit } from '../../utils/memberLabels';
import { hasRole } from '../../utils/roles';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

/** The rows of a member who is not an admin. */
export function MemberRows(): ReactElement {
  const navigation = useAppNavigation();
  const member = useMember();

  return (
    <ListGroup title="You">
      {hasRole(member, 'buyer') && (
        <ListRow icon="speedometer" caption="Your limit" title={formatApprovalLimit(member.approvalLimitCents)} />
      )}
      <ListRow icon="account-outline" title="Your account" onPress={() => navigation.navigate('Account')} />
      <ListRow icon="cog-outline" title="Settings" onPress={() => navigation.navigate('Settings')} />
    </ListGroup>
  );
}
