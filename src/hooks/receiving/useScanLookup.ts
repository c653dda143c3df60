import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { matchScan } from '../../services/api/receipt.service';
import { hasErrorCode } from '../../services/core/apiError';
import { enqueueScan, removeScans, type Scan } from '../../store/scanQueue.store';
import type { ScanMatch, Shipment } from '../../types/orders';
import { countOpenUnits } from '../../utils/shipments';
import { useIsOffline } from '../core/useIsOffline';
import { useMember } from '../core/useMember';

export type LookupState =
  | { step: 'scanning'; queueResult?: 'saved' | 'duplicate' }
  | { step: 'searching' }
  | { step: 'failed'; scan: Scan; error: Error }
  | { step: 'choosing'; scan: Scan; match: ScanMatch }
  | MatchedState;

export interface MatchedState {
  step: 'matched';
  scan: Scan;
  shipment: Shipment;
  /** Empty when the package itself was scanned. */
  productIds: string[];
}

export interface ScanLookup {
  state: LookupState;
  /** Queues the scan instead when the server cannot be reached. */
  lookUpScan: (scan: Scan) => void;
  chooseShipment: (shipment: Shipment) => void;
  queueScan: (scan: Scan) => void;
  resumeScanning: () => void;
}

/** A product can be in packages of several orders. Those of `orderId` take precedence. */
function narrowMatch(match: ScanMatch, orderId: string | undefined): ScanMatch {
  const shipments = match.shipments.filter(shipment => shipment.orderId === orderId);
  return shipments.length > 0 ? { ...match, shipments } : match;
}

function getMatchState(scan: Scan, match: ScanMatch): LookupState {
  const [shipment, ...otherShipments] = match.shipments;
  return shipment && otherShipments.length === 0
    ? { step: 'matched', scan, shipment, productIds: match.productIds }
    : { step: 'choosing', scan, match };
}

/** Takes a scanned code to the one shipment that it belongs to. */
export function useScanLookup(orderId: string | undefined): ScanLookup {
  const memberId = useMember().id;
  const isOffline = useIsOffline();
  const [state, setState] = useState<LookupState>({ step: 'scanning' });

  function queueScan(scan: Scan): void {
    setState({ step: 'scanning', queueResult: enqueueScan(memberId, scan) ? 'saved' : 'duplicate' });
  }

  const lookup = useMutation({
    mutationFn: matchScan,
    onSuccess: (match, scan) => {
      if (match.shipments.every(shipment => countOpenUnits(shipment) === 0)) {
        removeScans(memberId, queuedScan => queuedScan.value === scan.value);
      }
      setState(getMatchState(scan, narrowMatch(match, orderId)));
    },
    onError: (error, scan) =>
      hasErrorCode(error, 'offline') ? queueScan(scan) : setState({ step: 'failed', scan, error }),
  });

  function lookUpScan(scan: Scan): void {
    if (isOffline) {
      queueScan(scan);
    } else {
      setState({ step: 'searching' });
      lookup.mutate(scan);
    }
  }

  function chooseShipment(shipment: Shipment): void {
    if (state.step === 'choosing') {
      setState({ step: 'matched', scan: state.scan, shipment, productIds: state.match.productIds });
    }
  }

  return { state, lookUpScan, chooseShipment, queueScan, resumeScanning: () => setState({ step: 'scanning' }) };
}
