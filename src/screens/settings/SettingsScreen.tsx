import { useState, type ReactElement } from 'react';
import { AccountingRow } from '../../components/settings/AccountingRow';
import { DeliveryPrefRow } from '../../components/settings/DeliveryPrefRow';
import { SignOutSheet } from '../../components/settings/SignOutSheet';
import { ExportRow } from '../../components/dashboard/ExportRow';
import { Avatar } from '../../components/shared/Avatar';
import { LegalLinks } from '../../components/shared/LegalLinks';
import { ListGroup } from '../../components/shared/ListGroup';
import { ListRow } from '../../components/shared/ListRow';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { TopBar } from '../../components/shared/TopBar';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasRole } from '../../utils/roles';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const member = useMember();
  const isAdmin = hasRole(member, 'admin');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen>
      <TopBar title="Settings" />
      <OfflineBanner />
      <ScrollContent>
        <ListGroup>
          <ListRow
            leading={<Avatar name={member.displayName} size={48} />}
            title={member.displayName}
            subtitle={member.email}
            accessibilityLabel={`Account: ${member.displayName}`}
            onPress={() => navigation.navigate('Account')}
          />
        </ListGroup>
        <PersonalSettings />
        <BusinessSettings isAdmin={isAdmin} />
        {isAdmin && <FinanceSettings />}
        <ListGroup>
          <ListRow
            icon="logout"
            iconTone="error"
            title="Sign out"
            isDestructive
            hasChevron={false}
            onPress={() => setIsSignOutOpen(true)}
          />
        </ListGroup>
        <LegalLinks links={member} />
      </ScrollContent>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}

function PersonalSettings(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup title="For you">
      <DeliveryPrefRow />
      <ListRow
        icon="bell-outline"
        iconTone="neutral"
        title="Notifications"
        subtitle="Approvals and shipments"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon="card-account-details-outline"
        iconTone="neutral"
        title="Credentials"
        subtitle="Licenses for specialty products"
        onPress={() => navigation.navigate('Credentials')}
      />
    </ListGroup>
  );
}

function BusinessSettings({ isAdmin }: { isAdmin: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { business } = useMember();
  return (
    <ListGroup title="Business">
      {isAdmin && (
        <ListRow
          icon="domain"
          iconTone="neutral"
          title="Business profile"
          subtitle={business.name}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
      )}
      <ListRow
        icon="map-marker-outline"
        iconTone="neutral"
        title="Addresses"
        subtitle="Where orders are delivered"
        onPress={() => navigation.navigate('Addresses')}
      />
      {isAdmin && (
        <ListRow
          icon="crown-outline"
          iconTone="neutral"
          title="Membership"
          subtitle={business.plan === 'premium' ? 'Premium' : 'Standard · see what Premium adds'}
          onPress={() => navigation.navigate('Membership')}
        />
      )}
    </ListGroup>
  );
}

function FinanceSettings(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup title="Finance">
      <ListRow
        icon="credit-card-outline"
        iconTone="neutral"
        title="Payment and credit"
        subtitle="Credit, prepaid balance and activity"
        onPress={() => navigation.navigate('Payments')}
      />
      <ListRow
        icon="file-certificate-outline"
        iconTone="neutral"
        title="Tax exemptions"
        subtitle="Certificates by region"
        onPress={() => navigation.navigate('Exemptions')}
      />
      <AccountingRow />
      <ExportRow />
    </ListGroup>
  );
}
