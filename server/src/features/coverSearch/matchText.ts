import { searchProducts, type SearchContext } from '../search/searchProducts.js';
import { tokenizeText } from '../search/tokenize.js';
import { runVisionTask } from './runVisionTask.js';
import type { RgbImage } from './vision/plane.js';

const CANDIDATE_COUNT = 20;
const MIN_SHARED_TERM_COUNT = 2;

function listTerms(text: string): Set<string> {
  return new Set(tokenizeText(text).map(token => token.term));
}

/** Returns the ids of the products whose name is printed in the photo, best first. */
export async function matchText(context: SearchContext, photo: RgbImage): Promise<string[]> {
  const query = (await runVisionTask('readWords', photo)).join(' ');
  const photoTerms = listTerms(query);
  if (photoTerms.size < MIN_SHARED_TERM_COUNT) return [];

  // Search relaxes a query until it finds something, so each result must be checked against the photo's words.
  const { items } = await searchProducts(context, { query, limit: CANDIDATE_COUNT });
  return items
    .map(({ id, brand, title }) => ({
      id,
      sharedTermCount: [...listTerms(`${brand ?? ''} ${title}`)].filter(term => photoTerms.has(term)).length,
    }))
    .filter(product => product.sharedTermCount >= MIN_SHARED_TERM_COUNT)
    .sort((first, second) => second.sharedTermCount - first.sharedTermCount)
    .map(product => product.id);
}
