import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useRetrySyncs } from '../../hooks/finance/useAccounting';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { AccountingStatus } from '../../types/finance';
import { formatDateTime } from '../../utils/dates';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import type { IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';

interface SyncSummary {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
}

function summarizeSync({ failedCount, pendingCount, problems, lastSyncedAt }: AccountingStatus): SyncSummary {
  if (failedCount > 0) {
    return { title: 'Sync failed', message: 'We stopped after 24 hourly retries.', icon: 'sync-alert', tone: 'error' };
  }
  if (problems.length > 0) {
    return { title: 'Retrying', message: 'We try again every hour.', icon: 'clock-outline', tone: 'warning' };
  }
  if (pendingCount > 0) {
    return { title: 'Syncing', message: 'Sending to your partner now.', icon: 'sync', tone: 'info' };
  }
  const message = lastSyncedAt
    ? `Last synced ${formatDateTime(lastSyncedAt)}`
    : 'Your next order is sent when it is placed.';
  return { title: 'Up to date', message, icon: 'check-bold', tone: 'success' };
}

export function SyncStatusCard({ status }: { status: AccountingStatus }): ReactElement {
  const isOffline = useIsOffline();
  const retry = useRetrySyncs();
  const { title, message, icon, tone } = summarizeSync(status);
  const counts = { Synced: status.syncedCount, Waiting: status.pendingCount, Failed: status.failedCount };
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View aria-live="polite" style={styles.cell}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Divider />
      <View style={styles.row}>
        {Object.entries(counts).map(([label, count]) => (
          <View key={label} accessible style={styles.cell}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="heading" isTabular>
              {formatNumber(count)}
            </AppText>
          </View>
        ))}
      </View>
      {status.problems.length > 0 && (
        <Button
          size="medium"
          label="Retry now"
          icon="refresh"
          isLoading={retry.isPending}
          isDisabled={isOffline}
          onPress={() => retry.mutate()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cell: { flex: 1, gap: 2 },
});
