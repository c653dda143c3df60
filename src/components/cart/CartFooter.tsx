import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Cart } from '../../types/cart';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { AmountRow } from '../shared/AmountRow';
import { Button } from '../shared/Button';
import { FieldError } from '../shared/FieldError';
import { StickyFooter } from '../shared/StickyFooter';
import { hasPriceChanged, PriceChangeSheet } from './PriceChangeSheet';

export function CartFooter({ cart }: { cart: Cart }): ReactElement {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const [isReviewingPrices, setIsReviewingPrices] = useState(false);
  const problemCount = cart.lines.filter(line => line.problem).length;
  const needsPriceReview = cart.lines.some(hasPriceChanged);

  function openCheckout(): void {
    // Losing focus saves a quantity that is still being typed.
    Keyboard.dismiss();
    navigation.navigate('Checkout');
  }

  return (
    <StickyFooter>
      {problemCount > 0 && <FieldError message={`Fix ${formatCount(problemCount, 'product')} above to check out.`} />}
      {problemCount === 0 && cart.savingsCents > 0 && (
        <AmountRow color="success" label="Your savings" amount={formatMoney(-cart.savingsCents)} />
      )}
      <Button
        label={needsPriceReview ? 'Review prices' : 'Go to checkout'}
        amountCents={cart.subtotalCents}
        trailingIcon="arrow-right"
        isDisabled={isOffline || problemCount > 0}
        onPress={needsPriceReview ? () => setIsReviewingPrices(true) : openCheckout}
      />
      <PriceChangeSheet
        isOpen={isReviewingPrices}
        onClose={() => setIsReviewingPrices(false)}
        lines={cart.lines}
        onConfirmed={openCheckout}
      />
    </StickyFooter>
  );
}
