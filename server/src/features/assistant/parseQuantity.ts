interface QuantityPhrase {
  /** Null if the text names none. It may be zero, negative or fractional. */
  quantity: number | null;
  remainder: string;
}

const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const NUMBER_VALUES = new Map<string, number>([
  ...SMALL_NUMBERS.split(' ').map((word, index): [string, number] => [word, index]),
  ...TENS.split(' ').map((word, index): [string, number] => [word, 20 + 10 * index]),
  ['couple', 2],
  ['half', 0.5],
]);
const MULTIPLIERS = new Map([
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1000],
]);

const NUMBER_WORD = `(?:${[...NUMBER_VALUES.keys(), ...MULTIPLIERS.keys()].join('|')})s?`;
const NUMBER = `(?:-?\\d[\\d,]*(?:\\.\\d+)?|(?:an? )?${NUMBER_WORD})(?:(?: and)?(?: a)?[ -]${NUMBER_WORD})*`;
// A number before one of these words describes the product, as in "13 gallon trash bags" or "3 ring binder".
const MEASURE =
  /^(?:x ?\d|by \d|\d+\/\d|(?:in(?! my| the)|inch(?:es)?|ft|foot|feet|mm|cm|oz|fl|ounces?|lbs?|pounds?|gal|gallons?|ml|liters?|litres?|gb|tb|v|volts?|watts?|ply|ring|hole|tier|drawer|port|outlet)\b)/;
const CONTAINER =
  /^(?:more\b ?)?(?:(?:box|pack|package|case|ream|roll|carton|bottle|bag|set|pair|unit|piece|can|tub|bundle)(?:e?s)? )?(?:of )(?:the )?|^(?:boxes|packs|cases|reams|rolls|cartons) (?=\w)|^more\b ?/;

const LEADING_QUANTITY = new RegExp(`^(${NUMBER})(?: ?x(?= \\D))?(?: (.*))?$`);
const TRAILING_QUANTITY = new RegExp(`^(.*\\D),? (?:x ?|times |qty:? |quantity:? (?:of )?)(${NUMBER})$`);

function evaluateNumber(text: string): number {
  const [whole = '', half] = text.split(' and a half');
  if (half !== undefined && whole.endsWith('dozen')) return evaluateNumber(whole) + evaluateNumber('half dozen');

  let thousands = 0;
  let value: number | undefined;
  for (const token of text.replaceAll(',', '').match(/-?[\d.]+|[a-z]+/g) ?? []) {
    const word = token.replace(/s$/, '');
    const multiplier = MULTIPLIERS.get(word);
    if (word === 'thousand') {
      [thousands, value] = [(value ?? 1) * 1000, 0];
    } else if (multiplier) {
      value = (value ?? 1) * multiplier;
    } else if (NUMBER_VALUES.has(word) || /\d/.test(word)) {
      value = (value ?? 0) + (NUMBER_VALUES.get(word) ?? Number(word));
    }
  }
  return thousands + (value ?? 0);
}

/** Separates the quantity from the product in lower-case text such as "two dozen boxes of pens" or "pens x 24". */
export function parseQuantity(text: string): QuantityPhrase {
  const [, leadingNumber, rest = ''] = LEADING_QUANTITY.exec(text) ?? [];
  if (leadingNumber !== undefined && !MEASURE.test(rest) && !/^\d{8,}$/.test(leadingNumber)) {
    return { quantity: evaluateNumber(leadingNumber), remainder: rest.replace(CONTAINER, '') };
  }
  const [, product, trailingNumber] = TRAILING_QUANTITY.exec(text) ?? [];
  if (product !== undefined && trailingNumber !== undefined) {
    return { quantity: evaluateNumber(trailingNumber), remainder: product.replace(/,$/, '') };
  }
  const article = /^(?:(an?|another) (?!few )|(?:a few|some|the|any) )/.exec(text);
  return { quantity: article?.[1] ? 1 : null, remainder: text.slice(article?.[0].length ?? 0).replace(CONTAINER, '') };
}
