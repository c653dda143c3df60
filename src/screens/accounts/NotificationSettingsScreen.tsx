import type { ReactElement } from 'react';
import { Card } from '../../components/shared/Card';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListGroup } from '../../components/shared/ListGroup';
import { Notice } from '../../components/shared/Notice';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PermissionDeniedState } from '../../components/shared/PermissionDeniedState';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { SwitchRow } from '../../components/shared/SwitchRow';
import { TopBar } from '../../components/shared/TopBar';
import { useMember } from '../../hooks/core/useMember';
import { usePermission } from '../../hooks/device/usePermission';
import { usePreferencesStore, type NotificationToggles } from '../../store/preferences.store';

export function NotificationSettingsScreen(): ReactElement {
  const { email } = useMember();
  const { status, requestPermission } = usePermission('notifications');
  const toggles = usePreferencesStore(state => state.notificationToggles);
  const setToggles = usePreferencesStore(state => state.setNotificationToggles);
  const isGranted = status === 'granted';

  function changeToggles(changes: Partial<NotificationToggles>): void {
    setToggles(changes);
    if (status === 'undetermined') {
      void requestPermission();
    }
  }

  return (
    <Screen>
      <TopBar title="Notifications" />
      <OfflineBanner message="Your changes apply when you reconnect." />
      <ScrollContent>
        {status === 'undetermined' && (
          <Card>
            <EmptyState
              isCompact
              illustration="notifications"
              title="Know the moment it happens"
              message="Get a notification when an order needs a decision, is approved or ships."
              action={{ label: 'Turn on notifications', icon: 'bell-outline', onPress: requestPermission }}
            />
          </Card>
        )}
        {status === 'denied' && (
          <Card>
            <PermissionDeniedState
              isCompact
              illustration="notifications"
              title="Notifications are off"
              message="Allow them for Tallycrate in your phone's Settings."
            />
          </Card>
        )}
        {isGranted && <Notice tone="success" message="Notifications are allowed on this phone." />}
        <ListGroup title="Notify me about" footnote={`These updates are always e-mailed to ${email} too.`}>
          <SwitchRow
            icon="clipboard-check-outline"
            iconTone="brand"
            title="Approvals"
            subtitle="Requests, reminders and decisions"
            isOn={isGranted && toggles.approvals}
            isDisabled={status === 'denied'}
            onChange={approvals => changeToggles({ approvals })}
          />
          <SwitchRow
            icon="truck-outline"
            iconTone="info"
            title="Shipments"
            subtitle="When an order ships or is delivered"
            isOn={isGranted && toggles.shipments}
            isDisabled={status === 'denied'}
            onChange={shipments => changeToggles({ shipments })}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
