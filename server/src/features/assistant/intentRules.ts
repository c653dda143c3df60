import {
  createPurchaseIntent,
  createWishIntent,
  findOrderNumber,
  toQuery,
  type Intent,
  type SimpleIntentKind,
} from './intents.js';

interface IntentRule {
  patterns: RegExp[];
  /** `subject` is the first capture group of the pattern that matched. */
  createIntent: (subject: string, text: string) => Intent;
}

const ORDER_NOUN = '(?:orders?|packages?|parcels?|shipments?|deliver(?:y|ies)|purchases?|stuff|supplies)';
const RESTRICTED = '(?:blocked|restricted|banned|prohibited|forbidden|locked|not allowed|gr[ae]yed out)';

function createRule(kind: SimpleIntentKind, ...patterns: RegExp[]): IntentRule {
  return { patterns, createIntent: () => ({ kind }) };
}

/** The first rule that matches wins. Patterns need a verb or a possessive, so that "shipping boxes" stays a search. */
export const INTENT_RULES: IntentRule[] = [
  createRule(
    'accept',
    /^(?:(?:yes|yeah|yep|yup|y|sure thing|sure|ok|okay|confirm|correct|do it|go ahead|sounds good|that's right|please do)\b,? ?)+(?:add (?:it|them))?$/,
  ),
  createRule(
    'decline',
    /^(?:(?:no|nope|nah|n|cancel(?: that| it)?|stop|never ?mind|forget it|not(?: yet)?)\b,? ?)+$/,
    /^(?:no,? )?(?:(?:i|we) )?(?:don't|do not|never) (?:add|order|reorder|buy|want|need|place|approve|do)\b/,
  ),
  createRule(
    'help',
    /^(?:hi|hey|hello|help(?: me)?|good (?:morning|afternoon|evening))?(?: there)?$/,
    /^(?:what (?:can|do) you do|what can i (?:ask|say)|who are you|how does this work)/,
  ),
  createRule(
    'thanks',
    /^(?:(?:great|perfect|cool|thanks?|thank you|thx|cheers|bye)\b,? ?)+(?:a lot|(?:so|very) much)?$/,
  ),
  createRule(
    'place_order',
    /^(?:check ?out|pay|buy it)$/,
    /^(?:place|submit|complete|pay for|check ?out) (?:(?:my|the|this|an|our) )?(?:order|cart)$/,
  ),
  createRule('decide_approval', /^(?:approve|reject|deny|decline)\b/),
  {
    patterns: [/^cancel\b/],
    createIntent: (_, text) => ({ kind: 'cancel_order', orderNumber: findOrderNumber(text) }),
  },
  createRule(
    'remove_from_cart',
    /^(?:remove|delete|take|drop|empty|clear)\b.* (?:my|the|our|from) (?:cart|basket)$/,
    /^(?:remove|delete) /,
    /^(?:empty|clear) cart$/,
  ),
  {
    patterns: [
      /^(?:why|how come) (?:can't|cannot|can|won't it let|is it not letting|am|are) (?:i|we|me) (?:not )?(?:(?:allowed|able) to )?(?:buy|order|add|get|purchase) ?(.*)$/,
      /^(?:(?:why|how come) )?(?:i|we) (?:can't|cannot) (?:buy|order|add|get|purchase) ?(.*)$/,
      /^(?:who|why did (?:you|we|they)) block(?:ed)? (.+)$/,
      /^(?:(?:am i|are we) allowed to|(?:can|may) (?:i|we)) (?:buy|order|purchase) (.+)$/,
      new RegExp(`^(?:what|which)\\b.* ${RESTRICTED}$|^what (?:can't|cannot) (?:i|we) (?:buy|order)$`),
      new RegExp(
        `^(?!.*\\b(?:my order|tc-?\\d))(?:why|how come|is|are)(?: is| are| was| were)? ?(.*?)(?: is| are)? ${RESTRICTED}$`,
      ),
    ],
    createIntent: subject => ({ kind: 'explain_block', query: toQuery(subject) }),
  },
  createRule('show_limit', /\bmy (?:\w+ )?limit\b|^how much (?:can|may) i spend/),
  {
    patterns: [
      /\b(?:spend|spent|spending)\b|^how much money\b|\bcost us\b/,
      /\b(?:our|my|total) (?:expenses|expenditures?|costs)\b|\bour total\b/,
      /^how much (?:did|have) (?:i|we) (?:pay|paid|buy|bought|order|ordered)\b/,
    ],
    createIntent: (_, text) => ({ kind: 'report_spend', text }),
  },
  createRule(
    'list_approvals',
    /^(?!.*\b(?:my (?:last |latest )?order|tc-?\d)).*(?:\bapprovals?\b(?! stamp)|\bto (?:approve|review|sign off)\b|\bsign-? ?off$|\bneeds? (?:approving|my (?:ok|okay|review|decision))$|\b(?:waits?|waiting) (?:for|on) me$)/,
    /^(?:what is|what|is anything|anything) (?:waits|waiting|pending)$/,
  ),
  createRule(
    'repeat_topic',
    /^(?:reorder|repeat) (?:it|that|this)(?: one| order)?$/,
    /^(?:order|buy|get) (?:it|that|this) again$/,
  ),
  {
    patterns: [
      /^(?:reorder|repeat|redo)$/,
      /^(?:reorder|repeat|redo|duplicate|copy)\b.*(?:\border\b|\btc[- ]?\d|\d{4}$|\blast time$|\beverything$)/,
      /\bsame (?:\w+ ){0,2}(?:again|as (?:last \w+|before|usual))$|\border again$|^(?:order|buy|get) what (?:i|we) (?:ordered|bought|got)\b|\b(?:my|the|our) usual(?: order)?$/,
      /^(?:order|buy|get|place) (?:(?:everything|tc[- ]?\d+|.*\border(?: \S+)?) )?again$/,
    ],
    createIntent: (_, text) => ({ kind: 'reorder', orderNumber: findOrderNumber(text) }),
  },
  {
    patterns: [/^(?:reorder|rebuy|restock) (.+)$/, /^(?:order|buy|get) (.+) again$/],
    createIntent: subject => createPurchaseIntent('rebuy', subject.replace(/^(?:my|our) /, '')),
  },
  {
    patterns: [
      new RegExp(
        `^(?!add |put |order |buy |(?:i|we) need (?!my ))(?:.* )?(?:my|our|the last|the latest|recent|open|pending|any) (?:[a-z]+ )?${ORDER_NOUN}\\b`,
      ),
      new RegExp(
        `^(?:where (?:is|are)|when (?:will|does|is)|track|status of|has|did) (?:the |an |that )?${ORDER_NOUN}\\b`,
      ),
      /^what (?:did|have) (?:i|we) (?:order|buy|bought)|^where (?:is|are) .* (?:i|we) (?:ordered|bought)\b/,
      /^(?:orders|track(?:ing)?(?: number| it)?|(?:order|delivery|shipping) (?:status|tracking|history))$/,
      /^(?:when|has|have|did|is|what|anything)\b.* (?:arrive|arrived|arriving|ship|shipped|delivered|get here|coming|on (?:the|its) way)\b/,
      /\btc[- ]?\d{1,9}\b|\border (?:number |no\.? )?#?\d{4,9}$|^(?:track|where is) #?\d{1,9}$|^where is it$/,
    ],
    createIntent: (_, text) => ({ kind: 'track_order', orderNumber: findOrderNumber(text) }),
  },
  createRule(
    'show_cart',
    /^(?:(?:what is|how much is|what do i have|show(?: me)?|open|view|see|go to)(?: in)? )?(?:my |the |our )?(?:cart|basket)(?: total)?$/,
  ),
  {
    patterns: [/^(?:add|put|throw|buy|order|purchase|grab)\b(?: me| us| in(?= ))? ?(.*)$/, /^make (?:it|that) (.+)$/],
    createIntent: subject => createPurchaseIntent('add_to_cart', subject),
  },
  {
    patterns: [
      /^(?:(?:i|we)(?:'d like|'ll take| would like| need| want| (?:get|have))|need|get|give|send|have)(?: me| us)? (.+)$/,
    ],
    createIntent: createWishIntent,
  },
  {
    patterns: [
      /^(?:find|search|show|look|browse|see|recommend|suggest|check out)(?: me)?(?: for| up)?(?: (.*))?$/,
      /^(?:(?:i'm|i am|we're|we are) )?(?:looking for|searching for|(?:almost |running )?(?:out of|low on)) (.+)$/,
      /^(?:do you (?:have|sell|carry|stock)|(?:have you )?got|(?:is|are) there|where (?:is|are|(?:can|do) i (?:find|buy|get))|(?:what|how) about|we ran out of) (.+?)(?: in stock)?$/,
      /^(?:how much (?:is|are|for|do|does)|(?:what is the )?(?:price|cost) (?:of|for)) (.+?)(?: cost)?$/,
      /^(?:what|which) (.+) do you (?:have|sell|carry)$|^(?:is|are) (.+) in stock$/,
    ],
    createIntent: subject => ({ kind: 'search', query: toQuery(subject) }),
  },
];
