import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import type { ReceiveFlow } from '../../hooks/receiving/useReceiveFlow';
import type { MatchedState } from '../../hooks/receiving/useScanLookup';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getErrorMessage, isRefusal } from '../../services/core/apiError';
import { spacing } from '../../theme/spacing';
import type { Shipment } from '../../types/orders';
import { hasRole } from '../../utils/roles';
import { sumBy } from '../../utils/sumBy';
import { formatCount } from '../../utils/text';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { OfflineBanner } from '../shared/OfflineBanner';

/** The buttons below the scanner's panel at each step. */
export function ReceiveActions({ flow }: { flow: ReceiveFlow }): ReactElement | null {
  const { state } = flow;
  switch (state.step) {
    case 'scanning':
    case 'searching':
      return null;
    case 'failed':
      return isRefusal(state.error) ? (
        <Button label="Scan again" icon="barcode-scan" onPress={flow.resumeScanning} />
      ) : (
        <>
          <Button label="Retry" icon="refresh" onPress={() => flow.lookUpScan(state.scan)} />
          <Button label="Save scan for later" variant="text" size="medium" onPress={() => flow.queueScan(state.scan)} />
        </>
      );
    case 'choosing':
      return <Button label="Scan again" variant="secondary" icon="barcode-scan" onPress={flow.resumeScanning} />;
    case 'matched':
      return <ConfirmActions flow={flow} match={state} />;
    case 'repeated':
      return <ClosingActions shipment={state.shipment} onScanAgain={flow.resumeScanning} />;
    case 'recorded':
      return <ClosingActions shipment={state.receipt.shipment} onScanAgain={flow.resumeScanning} />;
  }
}

function ConfirmActions({ flow, match }: { flow: ReceiveFlow; match: MatchedState }): ReactElement {
  const isOffline = useIsOffline();
  const receivedQty = sumBy(flow.draft.counts, count => count.qty);
  return (
    <>
      <OfflineBanner message="Reconnect to confirm." style={styles.banner} />
      {!isOffline && flow.confirmError && <Notice tone="error" message={getErrorMessage(flow.confirmError)} />}
      <Button
        label={receivedQty > 0 ? `Confirm ${formatCount(receivedQty, 'unit')} received` : 'Report nothing received'}
        isLoading={flow.isConfirming}
        isDisabled={isOffline}
        onPress={flow.confirmReceipt}
      />
      {isOffline && (
        <Button label="Save scan for later" variant="text" size="medium" onPress={() => flow.queueScan(match.scan)} />
      )}
    </>
  );
}

function ClosingActions({ shipment, onScanAgain }: { shipment: Shipment; onScanAgain: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const member = useMember();
  const canViewOrder = member.id === shipment.buyerId || hasRole(member, 'admin');
  return (
    <View style={styles.row}>
      <Button label="Scan another" variant="secondary" onPress={onScanAgain} style={styles.fill} />
      <Button
        label={canViewOrder ? 'View order' : 'Done'}
        onPress={() =>
          canViewOrder ? navigation.popTo('OrderDetail', { orderId: shipment.orderId }) : navigation.goBack()
        }
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginBottom: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fill: { flexGrow: 1 },
});
