import type { ProductQuery } from '../search/search.schemas.js';

const PRICE_CEILING =
  / ?\b(?:for )?(?:under|below|less than|up to) (?:[$€£](\d{1,6}(?:\.\d\d)?)|(\d{1,6}) (?:dollars|bucks))$/;
const LOW_PRICE_WORD = /^(?:cheap|cheapest|inexpensive|affordable) /;
const HIGH_RATING_WORD = /^(?:good|best|top rated) /;

/** Turns the price and quality words of a request such as "cheap pens under $10" into a filter and a sort. */
export function parseSearchTerms(text: string): Pick<ProductQuery, 'maxPriceCents' | 'sort'> & { query: string } {
  const [, amountWithSign, amountWithWord] = PRICE_CEILING.exec(text) ?? [];
  const amount = amountWithSign ?? amountWithWord;
  const ratingSort = HIGH_RATING_WORD.test(text) ? 'rating' : 'relevance';
  return {
    query: text.replace(PRICE_CEILING, '').replace(LOW_PRICE_WORD, '').replace(HIGH_RATING_WORD, ''),
    maxPriceCents: amount === undefined ? undefined : Math.round(100 * Number(amount)),
    sort: LOW_PRICE_WORD.test(text) ? 'price_asc' : ratingSort,
  };
}
