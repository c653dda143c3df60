import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { MatchLine } from '../../types/orders';
import { formatQuantities, sumBy } from '../../utils/shipments';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { Icon } from '../shared/Icon';
import { ProductImage } from '../shared/ProductImage';

const MATCH_STATUSES = {
  matched: { label: 'Matched', tone: 'success', icon: 'check-circle-outline' },
  awaiting: { label: 'Awaiting', tone: 'warning', icon: 'timer-sand' },
  mismatch: { label: 'Mismatch', tone: 'error', icon: 'alert-circle-outline' },
} as const;

const COLUMN_TITLES = ['Ordered', 'Received', 'Invoiced'];
/** Below this width the product takes a row of its own, above its quantities. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function ThreeWayMatchCard({ lines }: { lines: MatchLine[] }): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="subheading">
          Three-way match
        </AppText>
        <OverallBadge lines={lines} />
      </View>
      <View aria-hidden style={styles.columns}>
        {COLUMN_TITLES.map(title => (
          <AppText key={title} variant="caption" color="textSecondary" maxFontSizeMultiplier={1} style={styles.cell}>
            {title}
          </AppText>
        ))}
      </View>
      {lines.map((line, index) => (
        <Fragment key={line.orderLineId}>
          {index > 0 && <Divider />}
          <MatchRow line={line} />
        </Fragment>
      ))}
    </Card>
  );
}

function OverallBadge({ lines }: { lines: MatchLine[] }): ReactElement {
  if (lines.some(line => line.status === 'mismatch')) {
    return <Badge {...MATCH_STATUSES.mismatch} />;
  }
  const awaitedQty = sumBy(lines, line => line.invoicedQty - line.receivedQty);
  return awaitedQty > 0 ? (
    <Badge {...MATCH_STATUSES.awaiting} label={`Awaiting ${formatNumber(awaitedQty)}`} />
  ) : (
    <Badge {...MATCH_STATUSES.matched} />
  );
}

function MatchRow({ line }: { line: MatchLine }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const { title, orderedQty, receivedQty, invoicedQty } = line;
  const { label, tone, icon } = MATCH_STATUSES[line.status];
  const differences = formatQuantities({
    missing: line.missingQty,
    damaged: line.damagedQty,
    extra: line.extraQty,
    credited: line.creditedQty,
  });
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${label}. Ordered ${orderedQty}, received ${receivedQty}, invoiced ${invoicedQty}. ${differences}`}
      style={isStacked ? styles.stackedRow : styles.row}
    >
      <View style={[styles.product, !isStacked && styles.fill]}>
        <ProductImage url={line.imageUrl} size={36} />
        <View style={styles.fill}>
          <AppText variant="footnote" weight="semiBold" numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.status}>
            <Icon name={icon} size={13} color={tone} />
            <AppText variant="caption" weight="semiBold" color={tone}>
              {label}
            </AppText>
          </View>
          {!!differences && (
            <AppText variant="caption" color="textSecondary">
              {differences}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.columns}>
        <QuantityCell quantity={orderedQty} />
        <QuantityCell quantity={receivedQty} color={line.status === 'matched' ? undefined : tone} />
        <QuantityCell quantity={invoicedQty} />
      </View>
    </View>
  );
}

function QuantityCell({ quantity, color }: { quantity: number; color?: ColorName }): ReactElement {
  return (
    <AppText isTabular color={color} weight={color && 'bold'} maxFontSizeMultiplier={1.3} style={styles.cell}>
      {formatNumber(quantity)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: { gap: spacing.xs },
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  columns: { flexDirection: 'row', justifyContent: 'flex-end' },
  cell: { width: 56, textAlign: 'center' },
});
