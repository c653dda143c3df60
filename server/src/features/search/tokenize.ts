export interface Token {
  /** The spelling in the text, in lower case and without accents. */
  word: string;
  /** The indexed form, which singular, plural and equivalent spellings share. */
  term: string;
}

const MAX_WORD_LENGTH = 40;
const WORD_PATTERN = /\d*\.\d+|\d+|\p{L}[\p{L}\d]*/gu;
const FRACTION_PATTERN = /(?<![\d./])(?:(\d{1,4})[ -]+)?(\d{1,2})[/⁄](2|3|4|8|16|32|64)(?![\d/])/g;

// Inches are the implied unit of a dimension: `48 in`, `48"` and `48` are one term.
const STOP_WORDS = new Set('a an and at by for from in inch inches of on or that the to with'.split(' '));

const EQUIVALENT_TERMS = new Map(
  Object.entries({
    feet: 'ft',
    foot: 'ft',
    yard: 'yd',
    pound: 'lb',
    lbs: 'lb',
    ounce: 'oz',
    gallon: 'gal',
    quart: 'qt',
    pc: 'piece',
    pcs: 'piece',
    pk: 'pack',
    ct: 'count',
    grey: 'gray',
    colour: 'color',
    children: 'child',
    men: 'man',
    women: 'woman',
    mice: 'mouse',
    knives: 'knife',
    leaves: 'leaf',
  }),
);

const PLURAL_RULES: [RegExp, string][] = [
  [/(?<=..)ies$/, 'y'],
  [/(?<=..)ie$/, 'y'],
  [/(?<=shel|hal|cal|wol)ves$/, 'f'],
  [/(?<=ss|sh|ch|x|[^h]o|^bus|^gas|lens|canvas)es$/, ''],
  [/(?<=..)(?<!s|^bu|^ga|len|canva)s$/, ''],
];

export function stemWord(word: string): string {
  if (/^[\d.]/.test(word)) {
    // `2.50` equals `2.5`; the leading zeros of a part number are kept.
    return word.includes('.') ? String(Number(word)) : word;
  }
  const rule = /(?:s|ie)$/.test(word) ? PLURAL_RULES.find(([pattern]) => pattern.test(word)) : undefined;
  const singular = rule ? word.replace(...rule) : word;
  return EQUIVALENT_TERMS.get(word) ?? EQUIVALENT_TERMS.get(singular) ?? singular;
}

function convertFraction(match: string, whole = '0', numerator = '', denominator = ''): string {
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? (Number(whole) + fraction).toFixed(3) : match;
}

function normalizeText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞™]/g, symbol => (symbol === '™' ? ' ' : ` ${symbol}`))
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/['’]s\b/g, '');
}

function normalizeNumbers(text: string): string {
  return text
    .replace(/,(?=\d{3}(?!\d))(?<=\d,)/g, '')
    .replace(FRACTION_PATTERN, convertFraction)
    .replace(/[x×](?= ?\.?\d)(?<=\d ?(?:"|''|in|ft|cm|mm)?\.? ?.)/g, ' ');
}

/** Splits product text and queries alike. Stored documents keep the terms that it gave when they were indexed. */
export function tokenizeText(text: string): Token[] {
  const words = normalizeNumbers(normalizeText(text)).match(WORD_PATTERN) ?? [];
  return words
    .filter(word => word.length <= MAX_WORD_LENGTH && !STOP_WORDS.has(word))
    .map(word => ({ word, term: stemWord(word) }));
}
