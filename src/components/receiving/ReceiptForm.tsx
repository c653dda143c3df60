import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineCount, ReceiptDraft } from '../../hooks/receiving/useReceiptDraft';
import { spacing } from '../../theme/spacing';
import type { Shipment } from '../../types/orders';
import { formatPackageName, formatQuantities } from '../../utils/shipments';
import { sumBy } from '../../utils/sumBy';
import { formatNumber } from '../../utils/text';
import { PanelHeading } from '../scan/PanelHeading';
import { AppText } from '../shared/AppText';
import { Divider } from '../shared/Divider';
import { IconButton } from '../shared/IconButton';
import { Notice } from '../shared/Notice';
import { ProductImage } from '../shared/ProductImage';
import { QuantityStepper } from '../shared/QuantityStepper';
import { TextLink } from '../shared/TextLink';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { useIsNarrowLayout } from '../shared/useIsNarrowLayout';
import { DiscrepancySheet } from './DiscrepancySheet';
import { EarlierReceipts } from './EarlierReceipts';

const MATCH_HEADING = { icon: 'check-bold', tone: 'success', title: 'Package matched' } as const;
const REPEAT_HEADING = { icon: 'alert-outline', tone: 'warning', title: 'Already partly received' } as const;

interface ReceiptFormProps {
  shipment: Shipment;
  draft: ReceiptDraft;
  onScanAgain: () => void;
}

export function ReceiptForm({ shipment, draft, onScanAgain }: ReceiptFormProps): ReactElement {
  const [isReporting, setIsReporting] = useState(false);
  const isRepeat = shipment.receipts.some(receipt =>
    receipt.lines.some(line => draft.counts.some(count => count.orderLineId === line.orderLineId)),
  );
  return (
    <>
      <PanelHeading
        {...(isRepeat ? REPEAT_HEADING : MATCH_HEADING)}
        subtitle={formatPackageName(shipment)}
        trailing={
          <IconButton
            variant="plain"
            icon="barcode-scan"
            label="Scan something else"
            color="brandText"
            onPress={onScanAgain}
          />
        }
      />
      {isRepeat && <EarlierReceipts shipment={shipment} />}
      {draft.counts.map((count, index) => (
        <Fragment key={count.orderLineId}>
          {index > 0 && <Divider />}
          <CountRow count={count} onChange={qty => draft.editCount(count.orderLineId, { qty })} />
        </Fragment>
      ))}
      {draft.hasHiddenLines && (
        <View style={styles.link}>
          <TextLink
            icon="plus-box-multiple-outline"
            label="Add the rest of the package"
            onPress={draft.includeWholePackage}
          />
        </View>
      )}
      <View style={styles.link}>
        <TextLink
          icon="package-variant-closed-remove"
          label="Report damaged or extra items"
          onPress={() => setIsReporting(true)}
        />
      </View>
      <OpenUnitsNotice counts={draft.counts} />
      <UnsavedChangesGuard hasUnsavedChanges={draft.isEdited} />
      <DiscrepancySheet draft={draft} isOpen={isReporting} onClose={() => setIsReporting(false)} />
    </>
  );
}

function describeCount({ line, missingQty, damagedQty, extraQty }: LineCount): string {
  const openQty = formatNumber(line.openQty);
  const others = formatQuantities({ damaged: damagedQty, extra: extraQty });
  const missing = missingQty > 0 ? `${formatNumber(missingQty)} of ${openQty} missing` : '';
  const complete = line.openQty < line.quantity ? `The last ${openQty} here` : `All ${openQty} here`;
  return [missing, others].filter(Boolean).join(' · ') || complete;
}

function CountRow({ count, onChange }: { count: LineCount; onChange: (qty: number) => void }): ReactElement {
  const { line, qty, damagedQty, extraQty } = count;
  const isStacked = useIsNarrowLayout();
  const isExact = qty === line.openQty && extraQty === 0;
  return (
    <View style={isStacked ? styles.stackedRow : styles.row}>
      <View style={[styles.row, !isStacked && styles.fill]}>
        <ProductImage url={line.imageUrl} size={48} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={3}>
            {line.title}
          </AppText>
          <AppText variant="caption" weight="semiBold" color={isExact ? 'success' : 'warning'}>
            {describeCount(count)}
          </AppText>
        </View>
      </View>
      <QuantityStepper
        style={isStacked && styles.stackedStepper}
        isLive
        label={line.title}
        value={qty}
        max={line.openQty - damagedQty}
        onChange={onChange}
      />
    </View>
  );
}

function OpenUnitsNotice({ counts }: { counts: LineCount[] }): ReactElement | null {
  const missingQty = sumBy(counts, count => count.missingQty);
  const damagedQty = sumBy(counts, count => count.damagedQty);
  const openQty = missingQty + damagedQty;
  if (openQty === 0) {
    return null;
  }
  const cause = [missingQty > 0 && 'missing', damagedQty > 0 && 'damaged'].filter(Boolean).join(' or ');
  const subject = openQty === 1 ? `The ${cause} unit stays` : `The ${formatNumber(openQty)} ${cause} units stay`;
  return <Notice tone="warning" message={`${subject} open on this order.`} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedRow: { gap: spacing.sm },
  stackedStepper: { width: '100%' },
  fill: { flex: 1 },
  texts: { flex: 1, gap: 2 },
  link: { alignItems: 'flex-start', paddingVertical: spacing.sm },
});
