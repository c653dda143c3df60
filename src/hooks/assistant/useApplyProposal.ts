import { useMutation, useQueryClient } from '@tanstack/react-query';
import { addCartLine } from '../../services/api/cart.service';
import { addOrderToCart } from '../../services/api/order.service';
import { getErrorMessage, isRefusal } from '../../services/core/apiError';
import type { Cart } from '../../types/cart';
import type { AdditionProposal, AssistantProposal, AssistantReply } from '../../types/discovery';
import { formatCount, formatNumber } from '../../utils/text';
import { CART_MUTATION_OPTIONS, storeCart } from '../cart/useCartMutation';
import { CART_QUERY_KEY } from '../cart/useCartQuery';

const CART_LINK = { screen: 'cart', label: 'Open cart' } as const;

interface Outcome {
  reply: AssistantReply;
  cart?: Cart;
}

async function addProduct(proposal: AdditionProposal): Promise<Outcome> {
  const { products, selectedProductId, quantity } = proposal;
  const product = products.find(option => option.id === selectedProductId);
  if (!product) {
    const topic = { productIds: products.map(option => option.id), quantity };
    return { reply: { text: 'Choose the product first.', proposal, topic } };
  }
  return {
    cart: await addCartLine(product.id, quantity),
    reply: {
      text: `Added ${formatNumber(quantity)} × ${product.title} to your cart.`,
      link: CART_LINK,
      topic: { productIds: [product.id] },
    },
  };
}

async function addOrder(orderId: string): Promise<Outcome> {
  const { cart, addedCount, skippedItems } = await addOrderToCart(orderId);
  const lines = [
    addedCount > 0 ? `Added ${formatCount(addedCount, 'product')} to your cart.` : "I couldn't add anything.",
    ...skippedItems.map(item => `• Skipped ${item.title}. ${item.reason}`),
  ];
  return { cart, reply: { text: lines.join('\n'), link: CART_LINK } };
}

/** Returns a function that makes a proposed cart change and resolves to the assistant's report of it. */
export function useApplyProposal(): (proposal: AssistantProposal) => Promise<AssistantReply> {
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    ...CART_MUTATION_OPTIONS,
    mutationFn: (proposal: AssistantProposal) =>
      proposal.kind === 'reorder' ? addOrder(proposal.order.id) : addProduct(proposal),
    onSuccess: ({ cart }) => cart && storeCart(queryClient, cart),
    onError: () => void queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY }),
  });
  return async proposal => {
    try {
      return (await mutateAsync(proposal)).reply;
    } catch (error) {
      // After a lost reply the change may have happened, and only a reorder carries an idempotency key.
      return isRefusal(error) || proposal.kind === 'reorder'
        ? { text: getErrorMessage(error), proposal }
        : { text: "I couldn't confirm that it was added. Check your cart before you try again.", link: CART_LINK };
    }
  };
}
