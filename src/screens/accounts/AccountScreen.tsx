import { useState, type ReactElement } from 'react';
import { ChangePasswordSheet } from '../../components/accounts/ChangePasswordSheet';
import { DeleteAccountSheet } from '../../components/accounts/DeleteAccountSheet';
import { EditNameSheet } from '../../components/accounts/EditNameSheet';
import { ProfileCard } from '../../components/accounts/ProfileCard';
import { ListGroup } from '../../components/shared/ListGroup';
import { ListRow } from '../../components/shared/ListRow';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { TopBar } from '../../components/shared/TopBar';
import { AccessBadges } from '../../components/team/AccessBadges';
import { useMember } from '../../hooks/core/useMember';

export function AccountScreen(): ReactElement {
  const member = useMember();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen>
      <TopBar title="Your account" />
      <OfflineBanner message="Reconnect to make changes." />
      <ScrollContent>
        <ProfileCard name={member.displayName} subtitle={member.business.name}>
          <AccessBadges access={member} isCentered />
        </ProfileCard>
        <ListGroup title="Profile and sign-in">
          <ListRow
            icon="account-outline"
            caption="Name"
            title={member.displayName}
            onPress={() => setOpenSheet('name')}
          />
          <ListRow icon="email-outline" caption="Work e-mail" title={member.email} />
          <ListRow icon="lock-outline" title="Change password" onPress={() => setOpenSheet('password')} />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="trash-can-outline"
            title="Delete account"
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        </ListGroup>
      </ScrollContent>
      <EditNameSheet isOpen={openSheet === 'name'} onClose={closeSheet} />
      <ChangePasswordSheet isOpen={openSheet === 'password'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </Screen>
  );
}
