import type { ProductPage } from '../../types/catalog';

/** Tells the buyer how the search differs from what they typed. Returns null when it does not differ. */
export function describeMatch(query: string, { correctedQuery, ignoredWords, matchType }: ProductPage): string | null {
  const sentences = [
    correctedQuery !== null && `Showing results for “${correctedQuery}” instead of “${query}”.`,
    ignoredWords.length > 0 && `We left out “${ignoredWords.join('”, “')}”, which no product mentions.`,
    matchType === 'some_words' && 'Nothing matches every word, so these are the closest products.',
    matchType === 'extended' && 'Few products match every word, so we added close ones.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
