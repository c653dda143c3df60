import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { PaymentMethod } from '../../types/checkout';
import { PAYMENT_KIND_LABELS } from '../../utils/checkoutLabels';
import { formatMoney } from '../../utils/money';
import { AmountRow } from '../shared/AmountRow';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { Notice } from '../shared/Notice';
import { ProgressBar } from '../shared/ProgressBar';

export function PaymentOverview({ methods }: { methods: PaymentMethod[] }): ReactElement {
  const instructions = [...new Set(methods.map(method => method.instructions))].join('\n');
  return (
    <>
      {methods.map(method => (
        <MethodCard key={method.id} method={method} />
      ))}
      <Card style={styles.instructions}>
        <AppText role="heading" variant="subheading">
          How to pay or top up
        </AppText>
        <AppText selectable color="textSecondary">
          {instructions}
        </AppText>
      </Card>
    </>
  );
}

function MethodCard({ method }: { method: PaymentMethod }): ReactElement {
  const { kind, isUnderReview, availableCents, creditLimitCents, balanceCents, heldCents } = method;
  const owedCents = Math.max(0, -balanceCents);
  const hasCredit = creditLimitCents > 0;
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={kind === 'invoice' ? 'file-document-outline' : 'wallet-outline'} tone="brand" size={48} />
        <View style={styles.fill}>
          <AppText variant="footnote" color="textSecondary">
            {PAYMENT_KIND_LABELS[kind]}
          </AppText>
          {isUnderReview ? (
            <AppText variant="heading">Credit under review</AppText>
          ) : (
            <AppText variant="largeTitle" isTabular>
              {formatMoney(availableCents)} <AppText color="textSecondary">available</AppText>
            </AppText>
          )}
        </View>
      </View>
      {isUnderReview && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message="We'll e-mail you when your credit is ready. Until then, top up your prepaid balance to order."
        />
      )}
      {hasCredit && <ProgressBar baseFraction={owedCents / creditLimitCents} fraction={heldCents / creditLimitCents} />}
      {(hasCredit || owedCents > 0) && <AmountRow label="You owe" amount={formatMoney(owedCents)} />}
      {heldCents > 0 && <AmountRow label="Held for approvals" amount={formatMoney(heldCents)} />}
      {hasCredit && <AmountRow label="Credit limit" amount={formatMoney(creditLimitCents)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  instructions: { gap: spacing.xs },
});
