import { tokenizeText, type Token } from './tokenize.js';

/*
 * A search document is a tsvector built here, not by PostgreSQL's parser:
 *
 *   'stapler':1A,2B   a name term: in the title or brand (A), in the category's name (B), or both
 *   '~jam'            a term that only the description has
 *   '#<uuid>'         the category, so that the GIN index also applies that filter
 *
 * Terms hold only letters, digits and points, so they need no escaping.
 */

const DESCRIPTION_PREFIX = '~';
const CATEGORY_PREFIX = '#';
const MAX_DESCRIPTION_TOKEN_COUNT = 200;

export interface ProductText {
  title: string;
  brand: string | null;
  description: string | null;
  categoryId: string;
  categoryName: string;
}

export interface SearchDocument {
  lexemes: string;
  titleTermCount: number;
  tokens: Token[];
}

export function buildSearchDocument(product: ProductText): SearchDocument {
  const titleTokens = tokenizeText(product.title);
  const headingTokens = [...titleTokens, ...tokenizeText(product.brand ?? '')];
  const categoryTokens = tokenizeText(product.categoryName);
  const descriptionTokens = tokenizeText(product.description ?? '').slice(0, MAX_DESCRIPTION_TOKEN_COUNT);

  const headingTerms = new Set(headingTokens.map(token => token.term));
  const lexemesByTerm = new Map([
    ...descriptionTokens.map(({ term }) => [term, `'${DESCRIPTION_PREFIX}${term}'`] as const),
    ...headingTokens.map(({ term }) => [term, `'${term}':1A`] as const),
    ...categoryTokens.map(({ term }) => [term, `'${term}':${headingTerms.has(term) ? '1A,2B' : '2B'}`] as const),
  ]);
  return {
    lexemes: [...lexemesByTerm.values(), matchCategories([product.categoryId])].join(' '),
    titleTermCount: titleTokens.length,
    tokens: [...headingTokens, ...categoryTokens, ...descriptionTokens],
  };
}

/** Lists the terms of a document, in the text form that `buildSearchDocument` or PostgreSQL gives it. */
export function listDocumentTerms(lexemes: string): { term: string; isInCategory: boolean }[] {
  return lexemes
    .split(' ')
    .filter(lexeme => !lexeme.startsWith(`'${CATEGORY_PREFIX}`))
    .map(lexeme => ({
      term: lexeme.slice(lexeme.startsWith(`'${DESCRIPTION_PREFIX}`) ? 2 : 1, lexeme.lastIndexOf("'")),
      isInCategory: lexeme.endsWith('B'),
    }));
}

// Each function below returns the text of a tsquery.

export function matchAll(queries: string[]): string {
  return `(${queries.join('&')})`;
}

export function matchAny(queries: string[]): string {
  return queries.length === 1 ? queries.join('') : `(${queries.join('|')})`;
}

export function matchCategories(categoryIds: string[]): string {
  return matchAny(categoryIds.map(categoryId => `'${CATEGORY_PREFIX}${categoryId}'`));
}

export function matchInName(terms: string[]): string {
  return matchAny(terms.map(term => `'${term}'`));
}

export function matchInTitle(terms: string[]): string {
  return matchAny(terms.map(term => `'${term}':A`));
}

export function matchInCategoryName(terms: string[]): string {
  return matchAny(terms.map(term => `'${term}':B`));
}

export function matchAnywhere(terms: string[]): string {
  return matchInName(terms.flatMap(term => [term, DESCRIPTION_PREFIX + term]));
}
