import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { Dashboard } from '../../types/finance';
import { formatMoney } from '../../utils/money';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';

export function SpendHighlights({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useAppNavigation();
  const openPendingOrders = (): void =>
    navigation.navigate('FilteredOrders', { title: 'Waiting for approval', status: 'pending_approval' });
  return (
    <View style={styles.row}>
      <Card style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          Volume savings
        </AppText>
        <AppText variant="heading" color="success" isTabular>
          {formatMoney(dashboard.savingsCents)}
        </AppText>
      </Card>
      <Card onPress={dashboard.pending.orderCount > 0 ? openPendingOrders : undefined} style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          Waiting for approval
        </AppText>
        <AppText variant="heading" isTabular>
          {formatMoney(dashboard.pending.totalCents)}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '48%', gap: 2 },
});
