import { useState, type ReactElement } from 'react';
import { useCartMutation } from '../../hooks/cart/useCartMutation';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { clearCart } from '../../services/api/cart.service';
import { formatCount } from '../../utils/text';
import { Button } from '../shared/Button';
import { ConfirmSheet } from '../shared/ConfirmSheet';

export function ClearCartButton({ lineCount }: { lineCount: number }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOffline = useIsOffline();
  const clearing = useCartMutation(clearCart);
  return (
    <>
      <Button
        variant="text"
        size="medium"
        icon="cart-remove"
        label="Empty cart"
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Empty your cart?"
        message="To keep these products for later, save the cart as a list first."
        confirmLabel={`Remove ${formatCount(lineCount, 'product')}`}
        mutation={clearing}
        onConfirm={() => clearing.mutate()}
      />
    </>
  );
}
