import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { ReceiveActions } from '../../components/receiving/ReceiveActions';
import { ReceivePanel } from '../../components/receiving/ReceivePanel';
import { ScannerView } from '../../components/scan/ScannerView';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useQueuedScans } from '../../hooks/receiving/useQueuedScans';
import { useReceiveFlow } from '../../hooks/receiving/useReceiveFlow';
import type { AppScreenProps } from '../../navigation/routes';

const SCANNER_STATUSES = {
  scanning: 'scanning',
  searching: 'busy',
  failed: 'stopped',
  choosing: 'matched',
  matched: 'matched',
  repeated: 'stopped',
  recorded: 'matched',
} as const;

export function ReceiveScreen({ route }: AppScreenProps<'Receive'>): ReactElement {
  const { orderId, scan } = route.params ?? {};
  const flow = useReceiveFlow(orderId);
  const isScanning = flow.state.step === 'scanning';
  const isOffline = useIsOffline();
  const hasQueuedScans = useQueuedScans().length > 0;
  const lookUpScan = useEffectEvent(flow.lookUpScan);

  useEffect(() => {
    if (scan) {
      lookUpScan(scan);
    }
  }, [scan]);

  return (
    <ScannerView
      title="Receive delivery"
      purpose="Scan a package label or a product barcode to mark a delivery received."
      hint={isScanning ? 'Point at the package label or a product barcode' : undefined}
      manualEntryHint="The number under the label's barcode, the tracking code, or a product's barcode."
      status={SCANNER_STATUSES[flow.state.step]}
      onCode={code => flow.lookUpScan({ ...code, scannedAt: new Date().toISOString() })}
      footer={!isScanning && <ReceiveActions flow={flow} />}
    >
      {(!isScanning || isOffline || hasQueuedScans) && <ReceivePanel flow={flow} />}
    </ScannerView>
  );
}
