import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCartMutation } from '../../hooks/cart/useCartMutation';
import { confirmCartPrices } from '../../services/api/cart.service';
import type { CartLine } from '../../types/cart';
import { formatMoney } from '../../utils/money';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { Icon } from '../shared/Icon';
import { ListRow } from '../shared/ListRow';
import { ProductImage } from '../shared/ProductImage';

type RepricedLine = CartLine & { previousUnitPriceCents: number };

export function hasPriceChanged(line: CartLine): line is RepricedLine {
  return line.previousUnitPriceCents !== null;
}

interface PriceChangeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  lines: CartLine[];
  onConfirmed?: () => void;
}

export function PriceChangeSheet({ isOpen, onClose, lines, onConfirmed }: PriceChangeSheetProps): ReactElement {
  const repricedLines = lines.filter(hasPriceChanged);
  const confirmPrices = useCartMutation(confirmCartPrices);

  function acceptPrices(): void {
    const seenPrices = repricedLines.map(({ productId, unitPriceCents }) => ({ productId, unitPriceCents }));
    confirmPrices.mutate(
      { lines: seenPrices },
      {
        onSuccess: cart => {
          // A price that changed again stays flagged, and the open sheet shows it.
          if (!cart.lines.some(hasPriceChanged)) {
            onClose();
            onConfirmed?.();
          }
        },
      },
    );
  }

  return (
    <ConfirmSheet
      isOpen={isOpen && repricedLines.length > 0}
      onClose={onClose}
      title={repricedLines.length === 1 ? 'A price has changed' : 'Prices have changed'}
      message="This happened after you filled your cart."
      confirmLabel="Accept and continue"
      cancelLabel="Not now"
      mutation={confirmPrices}
      onConfirm={acceptPrices}
    >
      <View>{repricedLines.map(renderPriceChange)}</View>
    </ConfirmSheet>
  );
}

function renderPriceChange({ product, unitPriceCents, previousUnitPriceCents }: RepricedLine): ReactElement {
  const hasRisen = unitPriceCents > previousUnitPriceCents;
  return (
    <ListRow
      key={product.id}
      leading={<ProductImage url={product.imageUrl} size={48} />}
      title={product.title}
      subtitle={`${hasRisen ? 'Up' : 'Down'} from ${formatMoney(previousUnitPriceCents)} to ${formatMoney(unitPriceCents)} each`}
      trailing={<Icon name={hasRisen ? 'trending-up' : 'trending-down'} color={hasRisen ? 'warning' : 'success'} />}
    />
  );
}
