import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { Cart } from '../../types/cart';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { AppText } from '../shared/AppText';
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
        <View accessible style={styles.savings}>
          <AppText color="success">Your savings</AppText>
          <AppText variant="label" color="success" isTabular>
            {formatMoney(-cart.savingsCents)}
          </AppText>
        </View>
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

const styles = StyleSheet.create({
  savings: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
