import { listCategories } from '../catalog/categories.js';
import { findProductIdsBySkuPrefix } from '../catalog/productCodes.js';
import { listProductSummaries } from '../catalog/productSummaries.js';
import type { Executor } from '../../database/database.js';
import { analyzeQuery, MAX_TERM_COUNT, type QueryTerm } from './analyzeQuery.js';
import { fetchCandidates } from './fetchCandidates.js';
import { rankCandidates } from './rankCandidates.js';
import { listStrictStages } from './retrievalStages.js';
import type { Suggestions } from './search.schemas.js';
import { getPreferences } from './searchFilters.js';
import type { SearchContext } from './searchProducts.js';
import { tokenizeText } from './tokenize.js';
import { listCompletions } from './vocabulary.js';

const MIN_QUERY_LENGTH = 2;
const MAX_COMPLETION_COUNT = 12;
const SAMPLE_PRODUCT_COUNT = 20;
const MAX_QUERY_COUNT = 5;
const MAX_PRODUCT_COUNT = 4;
const MAX_CATEGORY_COUNT = 3;

interface PartialQuery {
  /** The text before the word that is being typed, with its spelling corrected. */
  head: string;
  /** The terms of `head`, then one whose alternatives are the completions of the last word. */
  terms: QueryTerm[];
}

async function analyzePartialQuery(executor: Executor, query: string): Promise<PartialQuery | null> {
  const typedWords = query.toLowerCase().split(/\s+/);
  const lastText = typedWords.pop() ?? '';
  if (typedWords.length > 0 && tokenizeText(lastText).length === 0) {
    return analyzePartialQuery(executor, typedWords.join(' '));
  }
  const lastTokens = tokenizeText(lastText);
  // A stop word has no token, but on its own it is the start of a longer word: "to" of "toner".
  const prefix = lastTokens.pop()?.word ?? /\p{L}+$/u.exec(lastText)?.[0];
  if (prefix === undefined) {
    return null;
  }
  const typedHead = [...typedWords, ...lastTokens.map(token => token.word)].join(' ');
  const [head, completions] = await Promise.all([
    analyzeQuery(executor, typedHead),
    listCompletions(executor, prefix, MAX_COMPLETION_COUNT),
  ]);
  const alternatives =
    completions.length > 0
      ? completions.map(entry => entry.term)
      : (await analyzeQuery(executor, prefix)).terms.flatMap(term => term.alternatives);
  if (alternatives.length === 0 || head.ignoredWords.length > 0) {
    return null;
  }
  const terms = [...head.terms.slice(0, MAX_TERM_COUNT - 1), { alternatives }];
  return {
    head: head.correctedQuery ?? typedHead,
    terms: terms.map(term => ({ ...term, weight: 1 / terms.length })),
  };
}

/** Completes the query with words and two-word phrases from the titles of its best matches, so each has results. */
function listQueries({ head, terms }: PartialQuery, titles: string[]): string[] {
  const completions = terms.at(-1)?.alternatives ?? [];
  const wordsByTerm = new Map<string, string>();
  const phrases: string[] = [];
  for (const clause of titles.flatMap(title => title.split(/[,(;|]| (?:with|for|and|in) /i))) {
    const tokens = tokenizeText(clause).filter(token => !/^[\d.]/.test(token.word));
    for (const [index, { term, word }] of tokens.entries()) {
      if (completions.includes(term)) {
        wordsByTerm.set(term, wordsByTerm.get(term) ?? word);
        const start = head === '' && index > 0 && index === tokens.length - 1 ? index - 1 : index;
        phrases.push(
          tokens
            .slice(start, start + 2)
            .map(token => token.word)
            .join(' '),
        );
      }
    }
  }
  const endings = new Set([...wordsByTerm.values(), ...phrases]);
  return [...endings].slice(0, MAX_QUERY_COUNT).map(ending => `${head} ${ending}`.trim());
}

/** Type-ahead: the last word of `query` may be incomplete. */
export async function suggestSearches(context: SearchContext, query: string): Promise<Suggestions> {
  if (query.length < MIN_QUERY_LENGTH) {
    return { queries: [], categories: [], products: [] };
  }
  const { database, business } = context;
  const [partialQuery, preferences, categories, skuMatchIds] = await Promise.all([
    analyzePartialQuery(database, query),
    getPreferences(database, business.id),
    listCategories(database, { query, sort: 'size', limit: MAX_CATEGORY_COUNT }),
    /[\d_-]/.test(query) ? findProductIdsBySkuPrefix(database, query, MAX_PRODUCT_COUNT) : [],
  ]);
  const terms = partialQuery?.terms ?? [];
  const candidates = partialQuery
    ? await fetchCandidates(database, terms, listStrictStages(terms), { preferences })
    : [];
  const textMatchIds = rankCandidates(candidates, terms, preferences).map(rank => rank.productId);
  const productIds = [...new Set([...skuMatchIds, ...textMatchIds.slice(0, SAMPLE_PRODUCT_COUNT)])];
  const products = await listProductSummaries(database, context, productIds);

  const titles = products.map(product => `${product.title}, ${product.brand ?? ''}`);
  return {
    queries: partialQuery ? listQueries(partialQuery, titles) : [],
    categories: categories.items,
    products: products.slice(0, MAX_PRODUCT_COUNT),
  };
}
