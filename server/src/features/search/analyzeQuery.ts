import type { Executor } from '../../database/database.js';
import { correctSpelling } from './correctSpelling.js';
import { tokenizeText, type Token } from './tokenize.js';
import { EVERY_DOCUMENT_TERM, lookUpTerms, type Vocabulary, type VocabularyEntry } from './vocabulary.js';

export interface QueryTerm {
  /** Indexed terms, any of which is a match: `stool` and `barstool` for the last word of "bar stool". */
  alternatives: string[];
  /** The term's share of the query. The weights of a query sum to 1. */
  weight: number;
}

export interface AnalyzedQuery {
  terms: QueryTerm[];
  /** The query as it is searched, when a word was corrected. */
  correctedQuery: string | null;
  /** Words that no product has, and that resemble no word of the catalog. */
  ignoredWords: string[];
}

interface ResolvedWord {
  word: string;
  entries: VocabularyEntry[];
  isCorrected: boolean;
}

/** `fetchCandidates` returns three bits a term in one 32-bit integer. */
export const MAX_TERM_COUNT = 10;
const MAX_TOKEN_COUNT = 40;
const MAX_CORRECTION_COUNT = 4;
const MIN_STEM_LENGTH = 3;
const CORRECTED_TERM_FACTOR = 0.5;
const PRODUCT_TYPE_BOOST = 0.5;

/** Lists the other forms of a verb: `fold` and `folded` for `folding`. Those that the catalog lacks are dropped later. */
function listInflections(term: string): string[] {
  const root = /^(\p{L}{4,})(?:ed|ing)$/u.exec(term)?.[1];
  const forms = root ? [root, `${root}e`] : [];
  const stem = root ?? term.replace(/e$/, '');
  return stem.length < MIN_STEM_LENGTH ? [] : [...forms, `${stem}ed`, `${stem}ing`].filter(form => form !== term);
}

function listAlternatives(tokens: Token[], index: number): string[] {
  const [previous, current, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!current) {
    return [];
  }
  // Two adjacent numbers are dimensions, not a compound.
  const joinTokens = (first?: Token, second?: Token): string[] =>
    first && second && !/^[\d.]/.test(first.word) ? [first.word + second.term] : [];
  return [
    current.term,
    ...listInflections(current.term),
    ...joinTokens(previous, current),
    ...joinTokens(current, next),
  ];
}

/** Inverse document frequency, raised for a term that names a kind of product and lowered for a guess. */
function computeWeight({ entries, isCorrected }: ResolvedWord, documentCount: number): number {
  const commonest = entries.reduce((first, second) => (second.productCount > first.productCount ? second : first));
  return (
    Math.log(1 + documentCount / commonest.productCount) *
    (1 + (PRODUCT_TYPE_BOOST * commonest.categoryProductCount) / commonest.productCount) *
    (isCorrected ? CORRECTED_TERM_FACTOR : 1)
  );
}

function buildTerms(words: ResolvedWord[], vocabulary: Vocabulary): QueryTerm[] {
  const documentCount = vocabulary.get(EVERY_DOCUMENT_TERM)?.productCount ?? 1;
  const terms = words.map(word => ({
    alternatives: word.entries.map(entry => entry.term),
    weight: computeWeight(word, documentCount),
  }));
  const heaviestTerms = [...new Map(terms.map(term => [term.alternatives.toSorted().join(), term])).values()]
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_TERM_COUNT);
  const totalWeight = heaviestTerms.reduce((sum, term) => sum + term.weight, 0);
  return heaviestTerms.map(term => ({ ...term, weight: term.weight / totalWeight }));
}

/** Resolves the words of `query` to weighted terms of the catalog's vocabulary. */
export async function analyzeQuery(executor: Executor, query: string): Promise<AnalyzedQuery> {
  const tokens = tokenizeText(query).slice(0, MAX_TOKEN_COUNT);
  const alternativeLists = tokens.map((_, index) => listAlternatives(tokens, index));
  const vocabulary = await lookUpTerms(executor, [EVERY_DOCUMENT_TERM, ...alternativeLists.flat()]);

  const words: ResolvedWord[] = [];
  const ignoredWords: string[] = [];
  let correctionCount = 0;
  for (const [index, token] of tokens.entries()) {
    const entries = (alternativeLists[index] ?? []).flatMap(term => vocabulary.get(term) ?? []);
    if (entries.length > 0) {
      words.push({ word: token.word, entries, isCorrected: false });
      continue;
    }
    correctionCount += 1;
    const corrections = correctionCount <= MAX_CORRECTION_COUNT ? await correctSpelling(executor, token) : [];
    words.push(...corrections.map(entry => ({ word: entry.word, entries: [entry], isCorrected: true })));
    if (corrections.length === 0) {
      ignoredWords.push(token.word);
    }
  }
  return {
    terms: buildTerms(words, vocabulary),
    correctedQuery: words.some(word => word.isCorrected) ? words.map(({ word }) => word).join(' ') : null,
    ignoredWords,
  };
}
