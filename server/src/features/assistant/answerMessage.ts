import type { MemberContext } from '../../context.js';
import { describeCart, proposeAddition, proposeRebuy, proposeReorder } from './answerCart.js';
import { describeApprovalLimit, listWaitingApprovals, trackOrder } from './answerOrders.js';
import { explainBlock, searchCatalog } from './answerProducts.js';
import { reportSpend } from './answerSpend.js';
import type { AssistantMessage, AssistantReply } from './assistant.schemas.js';
import type { Intent } from './intents.js';
import { parseIntent } from './parseIntent.js';

const BUYER_INTENT_KINDS: Intent['kind'][] = [
  'add_to_cart',
  'rebuy',
  'reorder',
  'repeat_topic',
  'show_cart',
  'place_order',
  'remove_from_cart',
];
const CART_LINK = { screen: 'cart', label: 'Open cart' } as const;

export async function answerMessage(context: MemberContext, message: AssistantMessage): Promise<AssistantReply> {
  const intent = parseIntent(message.text);
  if (BUYER_INTENT_KINDS.includes(intent.kind) && !context.member.roles.includes('buyer')) {
    return { text: 'Only buyers have a cart. An admin can give you the buyer role.' };
  }
  switch (intent.kind) {
    case 'search':
      return searchCatalog(context, intent.query, message.topic);
    case 'explain_block':
      return explainBlock(context, intent.query, message.topic);
    case 'add_to_cart':
      return suggestNextItems(await proposeAddition(context, intent, message.topic), intent.nextItems);
    case 'rebuy':
      return suggestNextItems(await proposeRebuy(context, intent, message.topic), intent.nextItems);
    case 'reorder':
      return proposeReorder(context, intent.orderNumber ?? undefined);
    case 'repeat_topic':
      return message.topic.productIds
        ? proposeRebuy(context, { query: '', quantity: null }, message.topic)
        : proposeReorder(context, message.topic.orderNumber);
    case 'show_cart':
      return describeCart(context);
    case 'show_limit':
      return describeApprovalLimit(context);
    case 'track_order':
      return trackOrder(context, intent.orderNumber);
    case 'list_approvals':
      return listWaitingApprovals(context);
    case 'report_spend':
      return reportSpend(context, intent.text);
    case 'cancel_order':
      return prefixReply(
        "I don't cancel orders, but you can on the order's page until it ships.",
        await trackOrder(context, intent.orderNumber),
      );
    case 'decide_approval':
      return prefixReply("I don't approve or reject orders.", await listWaitingApprovals(context));
    case 'place_order':
      return { text: "I don't place orders. You can review your cart and check out from there.", link: CART_LINK };
    case 'remove_from_cart':
      return { text: 'You can remove products or change quantities in your cart.', link: CART_LINK };
    case 'accept':
      return message.hasOpenProposal
        ? { text: 'On it.', decision: 'accept' }
        : { text: "There's nothing to confirm right now. What would you like to do?" };
    case 'decline':
      return { text: "Okay, I've left your cart as it is.", decision: 'decline' };
    case 'thanks':
      return { text: "You're welcome. Anything else?" };
    case 'help':
      return {
        text: 'I can find products, add them to your cart, track and repeat orders, show what waits for your approval, explain a block and total your spend.',
      };
  }
}

/** A proposal holds one product, so the rest of "5 staplers and 3 pens" becomes the next suggestion. */
function suggestNextItems(reply: AssistantReply, nextItems: string | undefined): AssistantReply {
  return nextItems === undefined
    ? reply
    : { ...reply, text: `${reply.text}\nWe'll do “${nextItems}” next.`, suggestions: [`Add ${nextItems}`] };
}

function prefixReply(sentence: string, reply: AssistantReply): AssistantReply {
  return { ...reply, text: `${sentence} ${reply.text}` };
}
