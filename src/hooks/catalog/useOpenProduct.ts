import { useQueryClient } from '@tanstack/react-query';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ProductSummary } from '../../types/catalog';
import { getProductSummaryKey } from './catalogKeys';

/** Opens Product detail, which paints from the summary while the rest loads. */
export function useOpenProduct(): (product: ProductSummary) => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return product => {
    // A second tap can arrive during the transition, and would open the product twice.
    if (!navigation.isFocused()) {
      return;
    }
    queryClient.setQueryData(getProductSummaryKey(product.id), product);
    // `navigate` would replace the current product when opening a related one.
    navigation.push('ProductDetail', { productId: product.id });
  };
}
