import { useState, type ReactElement } from 'react';
import { usePreferencesStore } from '../../store/preferences.store';
import { DELIVERY_PREF_LABELS, DELIVERY_PREFS } from '../../utils/checkoutLabels';
import { ListRow } from '../shared/ListRow';
import { OptionSheet } from '../shared/OptionSheet';

const DETAILS = {
  standard: { icon: 'truck-outline', description: 'Arrives within the week' },
  fastest: { icon: 'lightning-bolt-outline', description: 'Arrives as soon as possible' },
  consolidated_weekly: { icon: 'calendar-week-outline', description: "One delivery, on the address's chosen weekday" },
} as const;

const OPTIONS = DELIVERY_PREFS.map(value => ({ value, label: DELIVERY_PREF_LABELS[value], ...DETAILS[value] }));

export function DeliveryPrefRow(): ReactElement {
  const deliveryPref = usePreferencesStore(state => state.deliveryPref);
  const setDeliveryPref = usePreferencesStore(state => state.setDeliveryPref);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="truck-outline"
        iconTone="neutral"
        title="Delivery preference"
        subtitle={DELIVERY_PREF_LABELS[deliveryPref]}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Delivery preference"
        subtitle="Checkout starts with this. Every option is free."
        options={OPTIONS}
        value={deliveryPref}
        onSelect={setDeliveryPref}
      />
    </>
  );
}
