import { INTENT_RULES } from './intentRules.js';
import { createWishIntent, parseOrdinal, type Intent } from './intents.js';

const LEADING_COURTESY =
  /^(?:(?:(?:yes|no,)(?=,? (?:add|make|the) )|hi|hey|hello|ok|okay|so|um|uh|well|and|also|now|just|actually|please|pls|kindly|tallycrate|go ahead and|let's|(?:can|could|would|will) (?:you|u)|(?:can|could|may) (?:i|we)(?= get| have| add| order| see)|help me|tell me|let me know|do you know|(?:i|we)(?:'d| would) like to|(?:i|we) (?:want|need|have) to|i wanna),? )+/;
const TRAILING_COURTESY = /(?:,? (?:please|pls|thanks|thank you|for me|for us|asap|right now|now))+$/;

function normalizeMessage(message: string): string {
  return message
    .toLowerCase()
    .replaceAll('’', "'")
    .replaceAll('×', 'x')
    .replace(/\s+/g, ' ')
    .replace(/[ .?!]+$/, '')
    .trim()
    .replace(/\b(what|where|when|how)'?s\b/g, '$1 is')
    .replace(/\b(can|don|won|hasn|isn)t\b/g, "$1't")
    .replace(/\bre-order/g, 'reorder')
    .replace(TRAILING_COURTESY, '')
    .replace(LEADING_COURTESY, '');
}

/** A message that matches no rule is a search, because a search changes nothing. */
export function parseIntent(message: string): Intent {
  const text = normalizeMessage(message);
  for (const { patterns, createIntent } of INTENT_RULES) {
    const match = patterns.map(pattern => pattern.exec(text)).find(result => result !== null);
    if (match) return createIntent(match[1] ?? match[2] ?? '', text);
  }
  return parseOrdinal(text) === null ? createWishIntent(text) : { kind: 'add_to_cart', query: text, quantity: null };
}
