import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LedgerEntry } from '../../types/finance';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ListRow } from '../shared/ListRow';

// A hold and its release move no money, so they carry no sign.
const ENTRY_STYLES = {
  hold: { title: 'Amount held', icon: 'timer-sand', sign: '', color: 'textSecondary' },
  release: { title: 'Hold released', icon: 'lock-open-outline', sign: '', color: 'textSecondary' },
  capture: { title: 'Order charged', icon: 'cart-outline', sign: '−', color: 'text' },
  refund: { title: 'Refund', icon: 'arrow-u-left-top', sign: '+', color: 'success' },
  payment: { title: 'Payment received', icon: 'bank-outline', sign: '+', color: 'success' },
  deposit: { title: 'Prepaid top-up', icon: 'wallet-plus-outline', sign: '+', color: 'success' },
} as const;

export function LedgerEntryCard({ entry }: { entry: LedgerEntry }): ReactElement {
  const { title, icon, sign, color } = ENTRY_STYLES[entry.kind];
  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        iconTone={color === 'success' ? 'success' : 'neutral'}
        title={title}
        subtitle={`${entry.paymentRef} · ${formatDate(entry.createdAt)}`}
        trailing={
          <AppText variant="label" color={color} isTabular>
            {sign}
            {formatMoney(entry.amountCents)}
          </AppText>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
