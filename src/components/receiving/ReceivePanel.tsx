import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import type { ReceiveFlow } from '../../hooks/receiving/useReceiveFlow';
import { getErrorMessage, isRefusal } from '../../services/core/apiError';
import { formatPackageName } from '../../utils/shipments';
import { PanelHeading } from '../scan/PanelHeading';
import { AppText } from '../shared/AppText';
import { Notice } from '../shared/Notice';
import { OfflineBanner } from '../shared/OfflineBanner';
import { EarlierReceipts } from './EarlierReceipts';
import { ReceiptForm } from './ReceiptForm';
import { ReceiptSummary } from './ReceiptSummary';
import { ScansToConfirm } from './ScansToConfirm';
import { ShipmentChooser } from './ShipmentChooser';

const QUEUE_MESSAGES = {
  saved: 'Scan saved. Nothing counts until you reconnect and confirm it.',
  duplicate: 'That code is already saved.',
};

/** The content of the scanner's panel at each step. */
export function ReceivePanel({ flow }: { flow: ReceiveFlow }): ReactElement {
  const { state } = flow;
  const isOffline = useIsOffline();
  switch (state.step) {
    case 'scanning':
      return (
        <>
          <OfflineBanner message="Scans are saved and sent when you reconnect." style={styles.banner} />
          {isOffline && state.queueResult && <Notice tone="success" message={QUEUE_MESSAGES[state.queueResult]} />}
          <ScansToConfirm includesUnsent onSelect={flow.lookUpScan} style={styles.scans} />
        </>
      );
    case 'searching':
      return <PanelHeading icon="magnify" tone="neutral" title="Finding the package…" subtitle="One moment" />;
    case 'failed':
      return (
        <>
          <PanelHeading
            icon="alert-circle-outline"
            tone="error"
            title={isRefusal(state.error) ? 'No package found' : "That didn't go through"}
            subtitle={state.scan.value}
          />
          <AppText color="textSecondary">{getErrorMessage(state.error)}</AppText>
        </>
      );
    case 'choosing':
      return <ShipmentChooser match={state.match} onChoose={flow.chooseShipment} />;
    case 'matched':
      return <ReceiptForm shipment={state.shipment} draft={flow.draft} onScanAgain={flow.resumeScanning} />;
    case 'repeated':
      return (
        <>
          <PanelHeading
            icon="alert-outline"
            tone="warning"
            title={state.shipment.receipts.length > 0 ? 'Already received' : 'Already credited'}
            subtitle={formatPackageName(state.shipment)}
          />
          <EarlierReceipts shipment={state.shipment} />
          <AppText color="textSecondary">Nothing was counted again.</AppText>
        </>
      );
    case 'recorded':
      return <ReceiptSummary receipt={state.receipt} />;
  }
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginBottom: 0 },
  // Leaves room for the card's shadow inside the scrolling panel.
  scans: { paddingBottom: 6 },
});
