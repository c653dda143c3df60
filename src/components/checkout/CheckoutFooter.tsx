import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCartSaving } from '../../hooks/cart/useCartMutation';
import type { SubmitOrderMutation } from '../../hooks/checkout/useSubmitOrder';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getErrorMessage, isRefusal } from '../../services/core/apiError';
import type { CartLine } from '../../types/cart';
import type { Quote } from '../../types/checkout';
import { formatApproverNames } from '../../utils/checkoutLabels';
import { hasPriceChanged, PriceChangeSheet } from '../cart/PriceChangeSheet';
import { Button, type ButtonProps } from '../shared/Button';
import { FieldError } from '../shared/FieldError';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { StickyFooter } from '../shared/StickyFooter';

interface CheckoutFooterProps {
  quoteQuery: UseQueryResult<Quote>;
  cartLines: CartLine[];
  submission: SubmitOrderMutation;
  isCostCentreMissing: boolean;
  onChooseCostCentre: () => void;
  onSubmit: (quote: Quote) => void;
}

export function CheckoutFooter({
  quoteQuery,
  cartLines,
  submission,
  isCostCentreMissing,
  onChooseCostCentre,
  onSubmit,
}: CheckoutFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const isCartSaving = useIsCartSaving();
  const [isReviewingPrices, setIsReviewingPrices] = useState(false);
  const quote = quoteQuery.data;
  const needsPriceReview = !!quote?.lines.some(hasPriceChanged) && cartLines.some(hasPriceChanged);
  // The amount that the buyer confirms must belong to the choices on the screen. A price review confirms no total.
  const isQuoteOutdated = (quoteQuery.isPlaceholderData && !needsPriceReview) || isCartSaving;

  /** The button always performs the next step toward the order. */
  function getNextStep(): ButtonProps {
    if (!quote) {
      const label = quoteQuery.isError && !isOffline ? 'Retry' : 'Place order';
      return { label, onPress: quoteQuery.refetch, isLoading: quoteQuery.isFetching };
    }
    if (quote.lines.length === 0 || quote.lines.some(line => line.problem)) {
      return { label: 'Review cart', onPress: navigation.goBack };
    }
    const amountCents = quote.totalCents;
    if (quote.lines.some(hasPriceChanged)) {
      return { label: 'Review prices', amountCents, onPress: () => setIsReviewingPrices(true) };
    }
    if (isCostCentreMissing) {
      return { label: 'Choose cost centre', amountCents, onPress: onChooseCostCentre };
    }
    return {
      label: quote.approvalReasons.length > 0 ? 'Submit for approval' : 'Place order',
      amountCents,
      trailingIcon: 'arrow-right',
      isDisabled: quote.paymentDeclineReason !== null,
      onPress: () => onSubmit(quote),
    };
  }

  function renderStatus(): ReactElement | null {
    if (isOffline) {
      return null;
    }
    if (!quote) {
      return quoteQuery.error && <Notice tone="error" message={getErrorMessage(quoteQuery.error)} />;
    }
    if (isRefusal(submission.error)) {
      return <Notice tone="error" message={submission.error.message} onDismiss={submission.reset} />;
    }
    if (quote.paymentDeclineReason) {
      return <FieldError message="This payment method can't cover the order." />;
    }
    return quote.approvalReasons.length > 0 ? <ApprovalRouting approverNames={quote.approverNames} /> : null;
  }

  const nextStep = getNextStep();
  return (
    <StickyFooter>
      {renderStatus()}
      <Button
        {...nextStep}
        isDisabled={nextStep.isDisabled || isOffline}
        isLoading={nextStep.isLoading || isQuoteOutdated || submission.isPending}
      />
      <PriceChangeSheet
        isOpen={isReviewingPrices}
        onClose={() => setIsReviewingPrices(false)}
        lines={quote?.lines ?? []}
        onConfirmed={submission.reset}
      />
    </StickyFooter>
  );
}

function ApprovalRouting({ approverNames }: { approverNames: string[] }): ReactElement {
  return (
    <View style={styles.routing}>
      <ListRow
        icon="shield-account-outline"
        iconTone="warning"
        title={approverNames.length > 0 ? `Goes to ${formatApproverNames(approverNames)}` : 'Waits for an approver'}
        subtitle="Prices and stock are held for 7 days"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding.
  routing: { marginVertical: -10 },
});
