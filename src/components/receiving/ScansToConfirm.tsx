import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import { useQueuedScans } from '../../hooks/receiving/useQueuedScans';
import { enqueueScan, type QueuedScan, removeScans, type Scan } from '../../store/scanQueue.store';
import { showToast } from '../../store/toast.store';
import { spacing } from '../../theme/spacing';
import { formatTimeAgo } from '../../utils/dates';
import { IconButton } from '../shared/IconButton';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

/** Fits one line, and holds a whole GTIN or the distinguishing end of a label. */
const MAX_CODE_LENGTH = 14;

const OUTCOME_STYLES = {
  unsent: { icon: 'cloud-upload-outline', iconTone: 'neutral', caption: 'Not sent yet' },
  open: { icon: 'package-variant-closed', iconTone: 'brand', caption: 'Tap to confirm' },
  received: { icon: 'check-all', iconTone: 'warning', caption: 'Already received' },
  unmatched: { icon: 'help-circle-outline', iconTone: 'error', caption: 'No match' },
} as const;

interface ScansToConfirmProps {
  onSelect: (scan: Scan) => void;
  /** Also lists the scans that wait for a connection. */
  includesUnsent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The scans made offline. None of them counts until the member opens and confirms it. */
export function ScansToConfirm({ onSelect, includesUnsent = false, style }: ScansToConfirmProps): ReactElement | null {
  const scans = useQueuedScans().filter(scan => includesUnsent || scan.outcome);
  if (scans.length === 0) {
    return null;
  }
  return (
    <View style={style}>
      <ListGroup title={`Scans to confirm · ${scans.length}`}>
        {scans.map(scan => (
          <ScanRow key={scan.value} scan={scan} onSelect={onSelect} />
        ))}
      </ListGroup>
    </View>
  );
}

function formatCode(value: string): string {
  return value.length > MAX_CODE_LENGTH ? `…${value.slice(-MAX_CODE_LENGTH)}` : value;
}

function ScanRow({ scan, onSelect }: { scan: QueuedScan; onSelect: (scan: Scan) => void }): ReactElement {
  const memberId = useMember().id;
  const isOffline = useIsOffline();
  const { outcome, ...plainScan } = scan;
  const { caption, ...iconProps } = OUTCOME_STYLES[outcome?.kind ?? 'unsent'];
  const title = outcome && outcome.kind !== 'unmatched' ? outcome.title : formatCode(scan.value);

  function removeScan(): void {
    removeScans(memberId, queuedScan => queuedScan.value === scan.value);
    showToast('Scan removed', { action: { label: 'Undo', onPress: () => enqueueScan(memberId, scan) } });
  }

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ListRow
          {...iconProps}
          title={title}
          subtitle={`${isOffline && outcome?.kind === 'open' ? 'Reconnect to confirm' : caption} · ${formatTimeAgo(scan.scannedAt)}`}
          hasChevron={false}
          onPress={isOffline ? undefined : () => onSelect(plainScan)}
        />
      </View>
      <IconButton variant="plain" icon="close" color="textSecondary" label={`Remove ${title}`} onPress={removeScan} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  fill: { flex: 1, minWidth: 0 },
});
