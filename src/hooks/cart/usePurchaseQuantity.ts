import { useState } from 'react';
import type { ProductSummary } from '../../types/catalog';
import { useCartQuantity } from './useCartQuantity';

export interface PurchaseQuantity {
  quantity: number;
  isInCart: boolean;
  changeQuantity: (quantity: number) => void;
  addToCart: () => void;
}

/** The quantity on Product detail: a draft until the product is in the cart, and the cart's quantity from then on. */
export function usePurchaseQuantity(product: ProductSummary): PurchaseQuantity {
  const { quantity: cartQuantity, setQuantity } = useCartQuantity(product);
  const [draftQuantity, setDraftQuantity] = useState(1);
  const isInCart = cartQuantity > 0;
  return {
    quantity: isInCart ? cartQuantity : draftQuantity,
    isInCart,
    changeQuantity: isInCart ? setQuantity : setDraftQuantity,
    addToCart: () => setQuantity(draftQuantity),
  };
}
