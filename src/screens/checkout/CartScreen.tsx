import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { CartFooter } from '../../components/cart/CartFooter';
import { CartLineList } from '../../components/cart/CartLineList';
import { EmptyCart } from '../../components/cart/EmptyCart';
import { SaveCartButton } from '../../components/lists/SaveCartButton';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useCanBuy } from '../../hooks/cart/useCanBuy';
import { useCartQuery } from '../../hooks/cart/useCartQuery';

export function CartScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Cart" actions={<SaveCartButton />} />
      <OfflineBanner message="Reconnect to check out." />
      {useCanBuy() ? (
        <CartContent />
      ) : (
        <EmptyState
          illustration="restricted"
          title="Only buyers have a cart"
          message="Ask an admin to give you the buyer role."
        />
      )}
    </Screen>
  );
}

function CartContent(): ReactElement {
  const cartQuery = useCartQuery();
  const { refetch } = cartQuery;

  // Prices, stock and policies change without the buyer, so even a fresh cart is read again.
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <QueryView query={cartQuery} skeleton={<ListSkeleton rowCount={3} rowHeight={132} />}>
      {cart =>
        cart.lines.length === 0 ? (
          <EmptyCart notices={cart.notices} onRefresh={refetch} />
        ) : (
          <>
            <CartLineList cart={cart} onRefresh={refetch} />
            <CartFooter cart={cart} />
          </>
        )
      }
    </QueryView>
  );
}
