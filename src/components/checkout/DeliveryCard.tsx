import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddressesQuery } from '../../hooks/addresses/useAddressesQuery';
import { useCoordinates } from '../../hooks/addresses/useCoordinates';
import { useSetCartAddress } from '../../hooks/cart/useSetCartAddress';
import { showErrorToast } from '../../store/toast.store';
import { spacing } from '../../theme/spacing';
import type { Address, DeliveryPref, Quote } from '../../types/checkout';
import { findNearestAddress } from '../../utils/addresses';
import { DELIVERY_PREF_LABELS, DELIVERY_PREFS } from '../../utils/checkoutLabels';
import { formatWeekdayDate } from '../../utils/dates';
import { DeliverToSheet } from '../addresses/DeliverToSheet';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ChoiceCard } from '../shared/ChoiceCard';
import { Divider } from '../shared/Divider';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { Skeleton } from '../shared/Skeleton';
import { TextLink } from '../shared/TextLink';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';

interface DeliveryCardProps {
  address: Address;
  deliveryPref: DeliveryPref;
  onChangeDeliveryPref: (deliveryPref: DeliveryPref) => void;
  estimatedDates: Quote['estimatedDeliveryDates'] | undefined;
  isLoading: boolean;
}

export function DeliveryCard({
  address,
  deliveryPref,
  onChangeDeliveryPref,
  estimatedDates,
  isLoading,
}: DeliveryCardProps): ReactElement {
  const [isChoosingAddress, setIsChoosingAddress] = useState(false);
  const nearestAddress = findNearestAddress(useAddressesQuery().data ?? [], useCoordinates());
  const isStacked = useIsStackedLayout();
  const isNearest = nearestAddress?.id === address.id;

  return (
    <Card style={styles.card}>
      <View>
        <ListRow
          icon="map-marker-outline"
          iconTone="neutral"
          caption={isNearest ? 'Deliver to · nearest to you' : 'Deliver to'}
          title={`${address.label}, ${address.lines}`}
          trailing={
            <TextLink label="Change" accessibilityLabel="Change address" onPress={() => setIsChoosingAddress(true)} />
          }
        />
        {nearestAddress && !isNearest ? <NearestAddressSuggestion address={nearestAddress} /> : <Divider />}
      </View>
      <View
        role="radiogroup"
        aria-label="Delivery preference"
        style={[styles.choices, isStacked && styles.stackedChoices]}
      >
        {DELIVERY_PREFS.map(pref => (
          <ChoiceCard
            key={pref}
            isChecked={pref === deliveryPref}
            onPress={() => onChangeDeliveryPref(pref)}
            style={isStacked ? styles.stackedChoice : styles.choice}
          >
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {DELIVERY_PREF_LABELS[pref]}
            </AppText>
            {isLoading ? (
              <Skeleton width={64} height={16} />
            ) : (
              <AppText variant="caption" color="textSecondary" align="center">
                {estimatedDates ? formatWeekdayDate(estimatedDates[pref]) : 'Free'}
              </AppText>
            )}
          </ChoiceCard>
        ))}
      </View>
      <DeliverToSheet isOpen={isChoosingAddress} onClose={() => setIsChoosingAddress(false)} />
    </Card>
  );
}

function NearestAddressSuggestion({ address }: { address: Address }): ReactElement {
  const { mutate } = useSetCartAddress();
  return (
    <Notice
      icon="near-me"
      message={`You are near ${address.label}.`}
      action={{
        label: 'Deliver there instead',
        onPress: () => mutate(address.id, { onError: showErrorToast }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  choices: { flexDirection: 'row', gap: 6 },
  choice: { alignItems: 'center', paddingHorizontal: 2 },
  stackedChoices: { flexDirection: 'column' },
  stackedChoice: {
    flex: 0,
    flexBasis: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
