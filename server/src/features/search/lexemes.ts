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

interface ProductText {
  title: string;
  brand: string | null;
  description: string | null;
  categoryId: string;
  categoryName: string;
}

export interface DocumentTerm extends Token {
  isInCategory: boolean;
}

interface SearchDocument {
  lexemes: string;
  titleTermCount: number;
  terms: DocumentTerm[];
}

export function buildSearchDocument(product: ProductText): SearchDocument {
  const titleTokens = tokenizeText(product.title);
  const entries = new Map<string, DocumentTerm & { lexeme: string }>();
  for (const { term, word } of [...titleTokens, ...tokenizeText(product.brand ?? '')]) {
    entries.set(term, { term, word, isInCategory: false, lexeme: `'${term}':1A` });
  }
  for (const { term, word } of tokenizeText(product.categoryName)) {
    const positions = entries.get(term)?.lexeme.includes(':1A') ? '1A,2B' : '2B';
    entries.set(term, { term, word, isInCategory: true, lexeme: `'${term}':${positions}` });
  }
  for (const { term, word } of tokenizeText(product.description ?? '').slice(0, MAX_DESCRIPTION_TOKEN_COUNT)) {
    if (!entries.has(term)) {
      entries.set(term, { term, word, isInCategory: false, lexeme: `'${DESCRIPTION_PREFIX}${term}'` });
    }
  }
  const terms = [...entries.values()];
  return {
    lexemes: [...terms.map(term => term.lexeme), matchCategories([product.categoryId])].join(' '),
    titleTermCount: titleTokens.length,
    terms,
  };
}

/** Reads the terms back from the text form of a stored document, which does not keep their words. */
export function listDocumentTerms(lexemes: string): DocumentTerm[] {
  return lexemes
    .split(' ')
    .filter(lexeme => !lexeme.startsWith(`'${CATEGORY_PREFIX}`))
    .map(lexeme => {
      const term = lexeme.slice(lexeme.startsWith(`'${DESCRIPTION_PREFIX}`) ? 2 : 1, lexeme.lastIndexOf("'"));
      return { term, word: term, isInCategory: lexeme.endsWith('B') };
    });
}

// Each function below returns the text of a tsquery.

export function matchAll(queries: string[]): string {
  return `(${queries.join('&')})`;
}

export function matchAny(queries: string[]): string {
  return queries.length === 1 ? queries.join('') : `(${queries.join('|')})`;
}

export function negateQuery(query: string): string {
  return `!${query}`;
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
