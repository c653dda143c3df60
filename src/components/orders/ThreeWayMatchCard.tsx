import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { MatchLine } from '../../types/orders';
import { formatQuantities } from '../../utils/shipments';
import { sumBy } from '../../utils/sumBy';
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
      style={styles.line}
    >
      <View style={styles.product}>
        <ProductImage url={line.imageUrl} size={40} />
        <View style={styles.texts}>
          <AppText variant="footnote" weight="semiBold" numberOfLines={2}>
            {title}
          </AppText>
          {!!differences && (
            <AppText variant="caption" color="textSecondary">
              {differences}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.figures}>
        <View style={styles.status}>
          <Icon name={icon} size={14} color={tone} />
          <AppText variant="caption" weight="semiBold" color={tone}>
            {label}
          </AppText>
        </View>
        <View style={styles.columns}>
          <QuantityCell quantity={orderedQty} />
          <QuantityCell quantity={receivedQty} color={line.status === 'matched' ? undefined : tone} />
          <QuantityCell quantity={invoicedQty} />
        </View>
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
  line: { gap: spacing.sm },
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  columns: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  cell: { width: 58, textAlign: 'center' },
});
