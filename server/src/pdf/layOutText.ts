// PDFKit wraps text in one font and one direction only, so text in several scripts is laid out here.
import { createRequire } from 'node:module';
import type { Bidi } from 'bidi-js';
import { sumBy } from '../utils/money.js';

interface LayoutOptions {
  width: number;
  maxLineCount: number;
  measureCluster: (cluster: string) => number;
}

// A cluster is drawn in one piece: a character with its marks, or an Arabic word, whose letters join. The bound on a
// word's length lets one that is wider than a line be broken.
const CLUSTER = /(?:(?=\p{L})\p{Script_Extensions=Arabic}[\p{M}\p{Join_Control}]*){1,20}|.\p{M}*/gsu;
const BREAK_OPPORTUNITY = /(?<=[ -])|(?=[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}])/u;
const ELLIPSIS = '…';

let loadedBidi: Bidi | undefined;

/** Loaded on first use, which keeps it out of the memory of a process that never needs it. */
function getBidi(): Bidi {
  if (!loadedBidi) {
    const createBidi: () => Bidi = createRequire(import.meta.url)('bidi-js');
    loadedBidi = createBidi();
  }
  return loadedBidi;
}

const splitClusters = (text: string): string[] => text.match(CLUSTER) ?? [];

/** Returns the lines of `text`, each as its clusters from left to right. Text past `maxLineCount` ends in an ellipsis. */
export function layOutText(text: string, { width, maxLineCount, measureCluster }: LayoutOptions): string[][] {
  const fitsLine = (line: string): boolean => sumBy(splitClusters(line.trimEnd()), measureCluster) <= width;
  const lines = text.split('\n').flatMap(paragraph => {
    const isRightToLeft = getBidi().getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1;
    return wrapParagraph(paragraph, fitsLine).map(line => ({ line, isRightToLeft }));
  });
  return lines.slice(0, maxLineCount).map(({ line, isRightToLeft }, index) => {
    const isTruncated = index === maxLineCount - 1 && lines.length > maxLineCount;
    return reorderClusters(isTruncated ? appendEllipsis(line, fitsLine) : line, isRightToLeft);
  });
}

function wrapParagraph(paragraph: string, fitsLine: (line: string) => boolean): string[] {
  const segments = paragraph.split(BREAK_OPPORTUNITY).flatMap(word => (fitsLine(word) ? word : splitClusters(word)));
  const fullLines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line && !fitsLine(line + segment)) {
      fullLines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...fullLines, line.trimEnd()];
}

function appendEllipsis(line: string, fitsLine: (line: string) => boolean): string {
  const clusters = splitClusters(line);
  while (clusters.length > 0 && !fitsLine(clusters.join('') + ELLIPSIS)) clusters.pop();
  return clusters.join('') + ELLIPSIS;
}

/** Applies the Unicode bidirectional algorithm. The font's shaper reverses the letters inside an Arabic word. */
function reorderClusters(line: string, isRightToLeft: boolean): string[] {
  const bidi = getBidi();
  const embedding = bidi.getEmbeddingLevels(line, isRightToLeft ? 'rtl' : 'ltr');
  const mirroredCharacters = bidi.getMirroredCharactersMap(line, embedding.levels);
  const clustersByIndex = new Map([...line.matchAll(CLUSTER)].map(match => [match.index, match[0]]));
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap(index => mirroredCharacters.get(index) ?? clustersByIndex.get(index) ?? []);
}
