import { useState } from 'react';
import type { Receipt, ShipmentLine } from '../../types/orders';
import type { MatchedState } from './useScanLookup';

export type LineCount = Receipt['lines'][number] & { line: ShipmentLine };
type CountEdit = Partial<Pick<LineCount, 'qty' | 'damagedQty' | 'extraQty'>>;

interface DraftEdits {
  /** The match that the edits belong to. Another match starts without edits. */
  match?: MatchedState;
  editsByLineId: Record<string, CountEdit | undefined>;
  note: string;
  isWholePackage: boolean;
}

export interface ReceiptDraft {
  counts: LineCount[];
  /** True when a product scan leaves out other open products of the package. */
  hasHiddenLines: boolean;
  note: string;
  isEdited: boolean;
  editCount: (orderLineId: string, edit: CountEdit) => void;
  setNote: (note: string) => void;
  includeWholePackage: () => void;
}

const NO_EDITS: DraftEdits = { editsByLineId: {}, note: '', isWholePackage: false };

/** Every open unit counts as received until the user says otherwise. Damaged units come out of the received ones. */
function countLine(
  line: ShipmentLine,
  { qty = line.openQty, damagedQty = 0, extraQty = 0 }: CountEdit = {},
): LineCount {
  const intactQty = Math.min(qty, line.openQty - damagedQty);
  const missingQty = line.openQty - intactQty - damagedQty;
  return { line, orderLineId: line.orderLineId, qty: intactQty, damagedQty, extraQty, missingQty };
}

export function useReceiptDraft(match: MatchedState | undefined): ReceiptDraft {
  const [storedEdits, setStoredEdits] = useState(NO_EDITS);
  const edits = storedEdits.match === match ? storedEdits : NO_EDITS;
  const saveEdits = (changes: Partial<DraftEdits>): void => setStoredEdits({ ...edits, ...changes, match });

  const { editsByLineId } = edits;
  const productIds = edits.isWholePackage ? [] : (match?.productIds ?? []);
  const openLines = match?.shipment.lines.filter(line => line.openQty > 0) ?? [];
  const lines = openLines.filter(line => productIds.length === 0 || productIds.includes(line.productId));
  return {
    counts: lines.map(line => countLine(line, editsByLineId[line.orderLineId])),
    hasHiddenLines: openLines.length > lines.length,
    note: edits.note,
    isEdited: edits.note !== '' || Object.keys(editsByLineId).length > 0,
    editCount: (orderLineId, edit) =>
      saveEdits({ editsByLineId: { ...editsByLineId, [orderLineId]: { ...editsByLineId[orderLineId], ...edit } } }),
    setNote: note => saveEdits({ note }),
    includeWholePackage: () => saveEdits({ isWholePackage: true }),
  };
}
