import type { Executor } from '../../database/database.js';
import { stemWord, type Token } from './tokenize.js';
import { findSimilarTerm, listCompletions, lookUpTerms, type VocabularyEntry } from './vocabulary.js';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

// The shorter the word, the likelier that a change turns it into an unrelated one.
const MIN_COMPLETION_LENGTH = 3;
const MIN_EDIT_LENGTH = 4;
const MIN_SUBSTITUTION_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 7;

function listCuts(word: string): [string, string][] {
  return Array.from({ length: word.length + 1 }, (_, index) => [word.slice(0, index), word.slice(index)]);
}

/** Lists the words one deletion, transposition, insertion or substitution away. A model number has none. */
function listSingleEdits(word: string): string[] {
  if (word.length < MIN_EDIT_LENGTH || /\d/.test(word)) {
    return [];
  }
  const substitutes = word.length < MIN_SUBSTITUTION_LENGTH ? [] : ALPHABET;
  return listCuts(word).flatMap(([head, tail]) => [
    head + tail.slice(1),
    head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
    ...ALPHABET.map(letter => head + letter + tail),
    ...substitutes.map(letter => head + letter + tail.slice(1)),
  ]);
}

/** Lists the term pairs of a compound such as `lightbulbs` or `vt470`. */
function listSplits(word: string): string[][] {
  return listCuts(word)
    .filter(([head, tail]) => Math.min(head.length, tail.length) >= 3 || (/^\D+$/.test(head) && /^\d+$/.test(tail)))
    .map(parts => parts.map(stemWord));
}

function selectCommonest(readings: VocabularyEntry[][]): VocabularyEntry[] | undefined {
  const countProducts = (entries: VocabularyEntry[]): number => Math.min(...entries.map(entry => entry.productCount));
  return readings.sort((first, second) => countProducts(second) - countProducts(first))[0];
}

/** Returns the catalog's terms for a token that no product has: one term, the two halves of a compound, or none. */
export async function correctSpelling(executor: Executor, { word, term }: Token): Promise<VocabularyEntry[]> {
  if (word.length < MIN_COMPLETION_LENGTH || /^[\d.]/.test(word)) {
    return [];
  }
  const edits = listSingleEdits(word).map(edit => [stemWord(edit)]);
  const splits = listSplits(word);
  const vocabulary = await lookUpTerms(executor, [...new Set([...edits, ...splits].flat())]);
  const filterKnown = (readings: string[][]): VocabularyEntry[][] =>
    readings
      .filter(terms => terms.every(candidate => vocabulary.has(candidate)))
      .map(terms => terms.flatMap(candidate => vocabulary.get(candidate) ?? []));

  const reading = selectCommonest(filterKnown(edits)) ?? selectCommonest(filterKnown(splits));
  if (reading) {
    return reading;
  }
  const completions = await listCompletions(executor, word, 1);
  if (completions.length > 0 || word.length < MIN_TWO_EDIT_LENGTH || /\d/.test(word)) {
    return completions;
  }
  const similarTerm = await findSimilarTerm(executor, term);
  return similarTerm ? [similarTerm] : [];
}
