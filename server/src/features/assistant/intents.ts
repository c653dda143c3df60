import { parseQuantity } from './parseQuantity.js';

export type SimpleIntentKind =
  | 'accept'
  | 'decline'
  | 'help'
  | 'thanks'
  | 'list_approvals'
  | 'show_cart'
  | 'repeat_topic'
  | 'show_limit'
  | 'place_order'
  | 'decide_approval'
  | 'remove_from_cart';

/** `query` is empty when the message names no product, or refers to one that was shown before. */
export type Intent =
  | { kind: SimpleIntentKind }
  | { kind: 'track_order' | 'cancel_order' | 'reorder'; orderNumber: number | null }
  | { kind: 'search' | 'explain_block'; query: string }
  | { kind: 'add_to_cart' | 'rebuy'; query: string; quantity: number | null; nextItems?: string }
  | { kind: 'report_spend'; text: string };

const CART_SUFFIX = / ?\b(?:to|in|into) (?:my |the |our )?(?:shopping )?(?:cart|basket|order)$/;
const ORDER_NUMBER =
  /(?:\btc[- ]?|\border (?:number |no\.? )?#?|^#|(?<=\b(?:reorder|track|is|cancel) )#?(?=\d{4,9}$))(\d{1,9})\b/;
const PRONOUN = /^(?:(?:it|this|that|these|those|them)(?: (?:one|item|product)s?)?|one|something|anything|stuff)?$/;

export function findOrderNumber(text: string): number | null {
  const digits = ORDER_NUMBER.exec(text)?.[1];
  return digits === undefined ? null : Number(digits);
}

export function toQuery(subject: string): string {
  const phrase = subject.replace(CART_SUFFIX, '');
  return PRONOUN.test(phrase) ? '' : phrase.replace(/^(?:an?|the|some|any|more|this|that|these|those) /, '');
}

export function createPurchaseIntent(kind: 'add_to_cart' | 'rebuy', subject: string): Intent {
  const { quantity, remainder } = parseQuantity(subject.replace(CART_SUFFIX, ''));
  // Only a count starts another item, so that "salt and pepper" stays one product.
  const [, firstItem = remainder, nextItems] = /^(.+?)(?:,? and|,| plus) (.+)$/.exec(remainder) ?? [];
  return nextItems !== undefined && parseQuantity(nextItems).quantity !== null
    ? { kind, quantity, query: toQuery(firstItem), nextItems }
    : { kind, quantity, query: toQuery(remainder) };
}

/** A wish is a purchase only with a count: "I need 5 staplers" proposes one, and "I need a stapler" searches. */
export function createWishIntent(subject: string): Intent {
  const { quantity, remainder } = parseQuantity(subject);
  const hasCount = quantity !== null && (quantity !== 1 || !/^an? /.test(subject));
  return hasCount ? createPurchaseIntent('add_to_cart', subject) : { kind: 'search', query: toQuery(remainder) };
}

/** Returns the index that text such as "the second one" selects, or null. */
export function parseOrdinal(text: string): number | null {
  const [, word = ''] = /^(?:the )?(\w+)(?: one| option| product)?$/.exec(text) ?? [];
  const index = [/^(first|1st|top)$/, /^(second|2nd)$/, /^(third|3rd)$/].findIndex(pattern => pattern.test(word));
  return index === -1 ? null : index;
}
