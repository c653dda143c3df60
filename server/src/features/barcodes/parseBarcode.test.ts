import { expect, test } from 'vitest';
import { parseBarcode } from './parseBarcode.js';

const GTIN = '04006381333931';
const SSCC = '006141410000000425';
const GROUP_SEPARATOR = '\u001d';

test.each([
  ['EAN-13', '4006381333931', 'ean-13', GTIN],
  ['EAN-8', '96385074', 'ean-8', '00000096385074'],
  ['UPC-A', '036000291452', 'upc-a', '00036000291452'],
  ['UPC-A reported as 13 digits', '0036000291452', 'upc-a', '00036000291452'],
  ['UPC-E', '04252614', 'upc-e', '00042100005264'],
  ['ITF-14', '10036000291459', 'itf', '10036000291459'],
  ['GS1-128', `]C101${GTIN}10LOT7`, 'code-128', GTIN],
  ['GS1-128 without a symbology identifier', `01${GTIN}17280131`, 'code-128', GTIN],
  ['Data Matrix with a leading separator', `${GROUP_SEPARATOR}01${GTIN}21A9`, 'data-matrix', GTIN],
  ['Data Matrix with the GTIN after a lot number', `10LOT7${GROUP_SEPARATOR}01${GTIN}`, 'data-matrix', GTIN],
  ['Data Matrix with the GTIN after a date', `1728013101${GTIN}`, 'data-matrix', GTIN],
  ['a Digital Link', `https://example.com/pens/01/${GTIN}/10/LOT7?17=280131`, 'qr', GTIN],
  ['the content GTIN of a logistic label', `(02)${GTIN}(37)12`, 'code-128', GTIN],
  ['typed digits with spaces', ' 0 36000 29145 2 ', undefined, '00036000291452'],
  ['a typed ISBN with hyphens', '978-0-306-40615-7', undefined, '09780306406157'],
  ['typed UPC-E digits', '04252614', undefined, '00042100005264'],
])('reads the GTIN of %s', (_description, text, symbology, expectedGtin) => {
  expect(parseBarcode(text, symbology)).toMatchObject({ kind: 'gtin', value: expectedGtin });
});

test.each([
  ['18 typed digits', SSCC],
  ['the printed form with spaces', '(00) 0 0614141 000000042 5'],
  ['GS1-128', `]C100${SSCC}`],
  ['GS1-128 without a symbology identifier', `00${SSCC}`],
  ['a Digital Link', `https://example.com/00/${SSCC}`],
  ['a label that also has a GTIN', `(01)${GTIN}(00)${SSCC}`],
])('reads the SSCC of %s', (_description, text) => {
  expect(parseBarcode(text)).toEqual({ kind: 'sscc', value: SSCC });
});

test.each([
  ['empty text', '', undefined],
  ['a word', 'stapler', undefined],
  ['a wrong GTIN check digit', '036000291453', undefined],
  ['a wrong SSCC check digit', '006141410000000426', undefined],
  ['a length that the symbology cannot carry', '96385074', 'itf'],
  ['a truncated element', ']C101036000291452', undefined],
  ['a GTIN inside a lot number', `]d210A01${GTIN}`, undefined],
  ['a link without a GS1 key', 'https://example.com/products/17', 'qr'],
  ['a malformed link', 'https://', 'qr'],
])('rejects %s', (_description, text, symbology) => {
  expect(parseBarcode(text, symbology)).toEqual({ kind: 'invalid' });
});

test('returns both readings of eight digits that are valid as EAN-8 and as UPC-E', () => {
  expect(parseBarcode('01111156')).toMatchObject({ candidates: ['00000001111156', '00011111000056'] });
});

test('returns one reading of ambiguous digits when the symbology is known', () => {
  expect(parseBarcode('01111156', 'upc-e')).toMatchObject({ candidates: ['00011111000056'] });
});
