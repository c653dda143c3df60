import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { spacing } from '../../theme/spacing';
import type { Address } from '../../types/checkout';
import { formatAddress, formatContact, formatWeekday } from '../../utils/addresses';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { Icon, type IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';

interface AddressCardProps {
  address: Address;
  isCartAddress: boolean;
  /** Undefined for a member who cannot manage addresses. */
  actions?: { onEdit: () => void; onRemove: () => void };
}

export function AddressCard({ address, isCartAddress, actions }: AddressCardProps): ReactElement {
  const isOffline = useIsOffline();
  const contact = formatContact(address);
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon="map-marker-outline" tone={isCartAddress ? 'brand' : 'neutral'} />
        <View style={styles.titles}>
          <AppText role="heading" variant="subheading">
            {address.label}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatAddress(address)}
          </AppText>
          {isCartAddress && <Badge tone="brand" icon="cart-outline" label="Your cart goes here" style={styles.badge} />}
        </View>
      </View>
      <Divider />
      <View style={styles.details}>
        {!!contact && <AddressDetail icon="account-outline" text={contact} />}
        {!!address.deliveryInstructions && <AddressDetail icon="truck-outline" text={address.deliveryInstructions} />}
        <AddressDetail
          icon="calendar-week-outline"
          text={`Weekly delivery on ${formatWeekday(address.consolidatedWeekday)}`}
        />
      </View>
      {actions && (
        <View style={styles.actions}>
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${address.label}`}
            variant="secondary"
            size="medium"
            isDisabled={isOffline}
            onPress={actions.onRemove}
            style={styles.flexible}
          />
          <Button
            label="Edit"
            accessibilityLabel={`Edit ${address.label}`}
            variant="tinted"
            size="medium"
            isDisabled={isOffline}
            onPress={actions.onEdit}
            style={styles.flexible}
          />
        </View>
      )}
    </Card>
  );
}

function AddressDetail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText variant="footnote" style={styles.flexible}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
  badge: { marginTop: spacing.sm },
  details: { gap: spacing.sm },
  detail: { flexDirection: 'row', gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
});
