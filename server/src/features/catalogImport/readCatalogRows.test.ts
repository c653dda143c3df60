import { expect, test } from 'vitest';
import {
  REQUIRED_HEADER,
  WORKBOOK_PATH,
  writeCatalogFile,
  writeWorkbookFile,
} from '../../../test/factories/catalogFiles.js';
import { openCatalogFile } from './readCatalogRows.js';

const CLEAN_FILE = `${REQUIRED_HEADER}\nA-1,Café Napkins,Paper,4.20\n`;
const CLEAN_ROW = { sku: 'A-1', title: 'Café Napkins', category: 'Paper', basePriceCents: 420 };
const NOT_AVAILABLE_CELL = { attributes: 't="e"', content: '<f>VLOOKUP(A2,Z:Z,1)</f><v>#N/A</v>' };

async function readFileRows(filePath: string) {
  const rows = [];
  for await (const row of (await openCatalogFile(filePath, 'USD')).rows) {
    rows.push(row);
  }
  return rows;
}

const readRows = async (content: string | Buffer) => readFileRows(await writeCatalogFile(content));
const readPrice = async (cell: string) =>
  (await readRows(`${REQUIRED_HEADER}\nA-1,Pens,Writing,"${cell}"`))[0].basePriceCents;
const readCell = async (column: string, cell: string) =>
  (await readRows(`${REQUIRED_HEADER},${column}\nA-1,Pens,Writing,1,"${cell}"`))[0];
const readWorkbookCell = async (column: string, cell: { attributes: string; content: string }) =>
  readFileRows(
    await writeWorkbookFile([
      [...REQUIRED_HEADER.split(','), column],
      ['A-1', 'Pens', 'Writing', '1', cell],
    ]),
  );

test.each([
  ['semicolons and a decimal comma', 'sku;title;category;base_price\nA-1;Café Napkins;Paper;4,20'],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['UTF-16 with a byte order mark', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
  ['headings in another case and with spaces', 'SKU, Title ,Category,Base Price\nA-1,Café Napkins,Paper,4.20'],
  ['a title row', `Price list; spring\n\n${CLEAN_FILE}`],
  ['empty rows', `${REQUIRED_HEADER}\n\n,,,\nA-1,Café Napkins,Paper,4.20\n\n`],
  ['spaces before quoted cells', `${REQUIRED_HEADER}\nA-1, "Café Napkins", Paper, 4.20`],
])('reads a file with %s like the clean file', async (_form, content) => {
  expect(await readRows(content)).toMatchObject([CLEAN_ROW]);
});

test('reads the typed cells of a workbook', async () => {
  expect(await readFileRows(WORKBOOK_PATH)).toMatchObject([
    { rowNumber: 4, sku: 'PAP-1', basePriceCents: 1149, gtin: '00036000291452', stock: 1200, taxExemptEligible: true },
    { rowNumber: 5, sku: '1002', basePriceCents: 420, gtin: '', stock: 0, taxExemptEligible: false },
  ]);
});

test.each([
  ['the spreadsheet error #N/A', NOT_AVAILABLE_CELL],
  ['the spreadsheet error #REF!', { attributes: 't="e"', content: '<v>#REF!</v>' }],
  ['a formula without a result', { attributes: '', content: '<f>Z2</f><v/>' }],
  ['a formula without a result', { attributes: '', content: '<f t="shared" si="0"/>' }],
  ['a formula without a result', { attributes: 't="str"', content: '<f>Z2</f>' }],
  ['a date', { attributes: 't="d"', content: '<v>2027-01-02T00:00:00Z</v>' }],
])("refuses a workbook's cell with %s by row and column", async (cause, cell) => {
  await expect(readWorkbookCell('requires_credential', cell)).rejects.toThrow(
    new RegExp(`^Row 2, column requires_credential: .*${cause}`),
  );
});

test.each(['Acme', ''])("reads the result '%s' of a workbook's formula", async brand => {
  const cell = { attributes: 't="str"', content: `<f>Z2</f><v>${brand}</v>` };

  expect(await readWorkbookCell('brand', cell)).toMatchObject([{ brand }]);
});

test("accepts a failed formula in a workbook's ignored column", async () => {
  expect(await readWorkbookCell('margin', NOT_AVAILABLE_CELL)).toMatchObject([{ sku: 'A-1' }]);
});

test("refuses a workbook's last row that holds only a failed formula", async () => {
  const filePath = await writeWorkbookFile([REQUIRED_HEADER.split(','), [], [NOT_AVAILABLE_CELL]]);

  await expect(readFileRows(filePath)).rejects.toThrow('Row 3, column sku: holds the spreadsheet error #N/A');
});

test('keeps an inch mark in an unquoted title', async () => {
  const [row] = await readRows(`${REQUIRED_HEADER}\nA-1,Monitor 24" wide,Displays,99`);

  expect(row.title).toBe('Monitor 24" wide');
});

test('refuses bytes that are not UTF-8 instead of guessing their encoding', async () => {
  await expect(readRows(Buffer.from(CLEAN_FILE, 'latin1'))).rejects.toThrow(/Row 2, column title: .*not UTF-8/);
});

test('refuses a header without a required column', async () => {
  await expect(readRows('sku,title,category\nA-1,Pens,Writing')).rejects.toThrow('Row 1, column base_price');
});

test('refuses a row whose unquoted decimal comma shifts its cells', async () => {
  await expect(readRows(`${REQUIRED_HEADER},stock\nA-1,Pens,Writing,4,20,`)).rejects.toThrow(/Row 2 has 6 cells/);
});

test('refuses a quote that is never closed', async () => {
  await expect(readRows(`${CLEAN_FILE}A-2,"Pens,Writing,1\nA-3,Pads,Paper,2`)).rejects.toThrow(
    'Row 3 is not valid CSV',
  );
});

test('numbers rows as a spreadsheet does', async () => {
  const content = `${REQUIRED_HEADER}\nA-1,"Two\nlines",Paper,1\n\nA-2,Pens,Writing,free`;

  await expect(readRows(content)).rejects.toThrow('Row 4, column base_price');
});

test.each([
  ['4,20', 420],
  ['4.2', 420],
  ['.50', 50],
  ['$1,234.50', 123_450],
  ['1.234,50 USD', 123_450],
  ['1 234,50', 123_450],
  ['19.9900', 1999],
])('reads the price %s as %i cents', async (cell, expectedCents) => {
  expect(await readPrice(cell)).toBe(expectedCents);
});

test.each([
  ['1,234', 'ambiguous'],
  ['1.234', 'ambiguous'],
  ['4.2051', 'more than two decimals'],
  ['€4.20', 'not an amount in USD'],
  ['-4.20', 'not a positive amount'],
  ['1,23,45', 'not a positive amount'],
  ['0', 'too small'],
  ['99999999999', 'too large'],
])('refuses the price %s as %s', async (cell, cause) => {
  await expect(readPrice(cell)).rejects.toThrow(cause);
});

test('restores the leading zero that a spreadsheet dropped from a GTIN', async () => {
  expect(await readCell('gtin', '36000291452')).toMatchObject({ gtin: '00036000291452' });
});

test('sorts price tiers by quantity', async () => {
  expect((await readCell('price_tiers', '50:8,00 | 10:9.50')).priceTiers).toEqual([
    { minQty: 10, unitPriceCents: 950 },
    { minQty: 50, unitPriceCents: 800 },
  ]);
});

test.each([
  ['gtin', '4.0123E+11', 'a spreadsheet shortened'],
  ['gtin', '036000291453', 'check digit'],
  ['price_tiers', '10:9.50|10:9.00', 'same quantity'],
  ['price_tiers', '24:09.3', 'turned into a time'],
  ['stock', '1.5', 'not a whole number'],
  ['stock', '1.000', 'ambiguous'],
  ['tax_exempt_eligible', 'maybe', 'neither true nor false'],
  ['requires_credential', 'None', 'not a credential type'],
  ['brand', '#N/A', 'spreadsheet error'],
  ['images', '../other.jpg', 'file in images/'],
  ['images', 'http://example.com/a.jpg', 'https://'],
])('refuses %s = %s by row and column', async (column, cell, cause) => {
  await expect(readCell(column, cell)).rejects.toThrow(new RegExp(`^Row 2, column ${column}: .*${cause}`));
});
