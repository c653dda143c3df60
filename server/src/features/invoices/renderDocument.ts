import { BRAND_COLORS } from '../../brand.js';
import { drawLogo } from '../../pdf/drawLogo.js';
import { drawRule, drawText, measureText, renderPdf, type Pdf } from '../../pdf/renderPdf.js';
import { sumBy } from '../../utils/money.js';
import type { DocumentContent, DocumentRow, LabelledValue } from './documentContent.js';

// US Letter, in points.
const MARGIN = 48;
const CONTENT = { x: MARGIN, width: 516 };
const CONTENT_BOTTOM = 728;
const FOOTER_TOP = 746;

const DESCRIPTION_COLUMN = { x: MARGIN + 8, width: 214 };
const FIGURE_COLUMNS = [
  { title: 'Qty', x: 274, width: 36 },
  { title: 'Unit price', x: 312, width: 76 },
  { title: 'Tax', x: 390, width: 76 },
  { title: 'Amount', x: 468, width: 88 },
];
const TABLE_HEADER_HEIGHT = 24;
const ROW_PADDING = 7;
const TOTALS = { x: 300, width: 256 };
const TOTAL_ROW_HEIGHT = 20;

const LABEL_STYLE = { size: 8, isBold: true, color: 'secondary' } as const;
const DETAIL_STYLE = { size: 8, color: 'secondary' } as const;

export function renderDocument(content: DocumentContent): Promise<Buffer> {
  const info = {
    Title: `${content.title} ${content.number}`,
    Author: content.seller.name,
    CreationDate: content.issuedAt,
  };
  return renderPdf({ size: 'LETTER', info }, pdf => {
    const letterheadBottom = drawLetterhead(pdf, content);
    const partiesBottom = drawParties(pdf, content, letterheadBottom + 28);
    const tableBottom = drawTable(pdf, content.rows, partiesBottom + 24);
    drawSummary(pdf, content, tableBottom + 12);
    drawFooters(pdf, content);
  });
}

function drawLetterhead(pdf: Pdf, { seller, title, number }: DocumentContent): number {
  drawLogo(pdf, MARGIN, MARGIN, 40);
  const sellerBox = { x: MARGIN + 52, width: 260 };
  const nameBottom = drawText(pdf, seller.name, { ...sellerBox, y: MARGIN + 2 }, { size: 14, isBold: true });
  const sellerBottom = drawText(pdf, seller.address, { ...sellerBox, y: nameBottom }, { color: 'secondary' });
  const titleBottom = drawText(pdf, title, { ...CONTENT, y: MARGIN - 6 }, { size: 24, isBold: true, align: 'right' });
  const numberBottom = drawText(pdf, number, { ...CONTENT, y: titleBottom }, { size: 11, align: 'right' });
  return Math.max(sellerBottom, numberBottom);
}

function drawParties(pdf: Pdf, { parties, facts }: DocumentContent, top: number): number {
  const partyBottoms = parties.map((party, index) => {
    const box = { x: MARGIN + index * 160, width: 148 };
    const labelBottom = drawText(pdf, party.label.toUpperCase(), { ...box, y: top }, LABEL_STYLE);
    const nameBottom = drawText(pdf, party.name, { ...box, y: labelBottom + 3 }, { isBold: true });
    return drawText(pdf, party.lines.join('\n'), { ...box, y: nameBottom }, { maxHeight: 300 });
  });
  let y = top;
  for (const { label, value } of facts) {
    drawText(pdf, label, { x: 376, y, width: 80 }, { color: 'secondary' });
    y = drawText(pdf, value, { x: 456, y, width: 108 }, { align: 'right' }) + 2;
  }
  return Math.max(y, ...partyBottoms);
}

function drawTableHeader(pdf: Pdf, top: number): number {
  pdf.roundedRect(CONTENT.x, top, CONTENT.width, TABLE_HEADER_HEIGHT, 4).fill(BRAND_COLORS.tint);
  const y = top + 6.5;
  drawText(pdf, 'DESCRIPTION', { ...DESCRIPTION_COLUMN, y }, LABEL_STYLE);
  for (const column of FIGURE_COLUMNS) {
    drawText(pdf, column.title.toUpperCase(), { ...column, y }, { ...LABEL_STYLE, align: 'right' });
  }
  return top + TABLE_HEADER_HEIGHT;
}

function drawTable(pdf: Pdf, rows: DocumentRow[], top: number): number {
  let y = drawTableHeader(pdf, top);
  for (const row of rows) {
    const rowHeight =
      measureText(pdf, row.title, DESCRIPTION_COLUMN.width) +
      measureText(pdf, row.detail, DESCRIPTION_COLUMN.width, DETAIL_STYLE) +
      2 * ROW_PADDING;
    if (y + rowHeight > CONTENT_BOTTOM) y = drawTableHeader(pdf.addPage(), MARGIN);

    const titleBottom = drawText(pdf, row.title, { ...DESCRIPTION_COLUMN, y: y + ROW_PADDING });
    drawText(pdf, row.detail, { ...DESCRIPTION_COLUMN, y: titleBottom }, DETAIL_STYLE);
    for (const [index, column] of FIGURE_COLUMNS.entries()) {
      drawText(pdf, row.figures[index] ?? '', { ...column, y: y + ROW_PADDING }, { align: 'right' });
    }
    y += rowHeight;
    drawRule(pdf, { ...CONTENT, y });
  }
  return y;
}

function drawTotalRow(pdf: Pdf, { label, value }: LabelledValue, y: number, isBold: boolean): number {
  const size = isBold ? 12 : undefined;
  drawText(pdf, label, { ...TOTALS, y }, { size, isBold, color: isBold ? 'text' : 'secondary' });
  drawText(pdf, value, { ...TOTALS, y }, { size, isBold, align: 'right' });
  return y + TOTAL_ROW_HEIGHT;
}

/** Keeps the totals and the notes together on one page. */
function drawSummary(pdf: Pdf, { subtotals, total, notes }: DocumentContent, top: number): void {
  const totalsHeight = (subtotals.length + 2) * TOTAL_ROW_HEIGHT;
  const notesHeight = sumBy(notes, note => measureText(pdf, note.value, CONTENT.width) + 25);
  let y = top;
  if (y + totalsHeight + notesHeight > CONTENT_BOTTOM) {
    pdf.addPage();
    y = MARGIN;
  }
  for (const subtotal of subtotals) y = drawTotalRow(pdf, subtotal, y, false);
  drawRule(pdf, { ...TOTALS, y }, 'text');
  y = drawTotalRow(pdf, total, y + 8, true) + 12;
  for (const note of notes) {
    const labelBottom = drawText(pdf, note.label.toUpperCase(), { ...CONTENT, y: y + 12 }, LABEL_STYLE);
    y = drawText(pdf, note.value, { ...CONTENT, y: labelBottom + 2 });
  }
}

function drawFooters(pdf: Pdf, { seller, title, number }: DocumentContent): void {
  const pageCount = pdf.bufferedPageRange().count;
  const box = { ...CONTENT, y: FOOTER_TOP };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    drawText(pdf, `${seller.name} · ${title} ${number}`, box, DETAIL_STYLE);
    drawText(pdf, `Page ${pageIndex + 1} of ${pageCount}`, box, { ...DETAIL_STYLE, align: 'right' });
  }
}
