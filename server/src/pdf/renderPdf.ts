import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { BRAND_COLORS } from '../brand.js';

export type Pdf = PDFKit.PDFDocument;

export interface TextStyle {
  size?: number;
  isBold?: boolean;
  color?: keyof typeof BRAND_COLORS;
  align?: 'left' | 'center' | 'right';
  /** Longer text ends in an ellipsis. */
  maxHeight?: number;
}

export interface TextBox {
  x: number;
  y: number;
  width: number;
}

// src/pdf and dist/pdf are equally deep, so this path holds for the compiled build too.
const getFontPath = (name: string): string => fileURLToPath(new URL(`../../assets/fonts/${name}.ttf`, import.meta.url));

const REGULAR_FONT_PATH = getFontPath('NotoSans-Regular');
const BOLD_FONT_PATH = getFontPath('NotoSans-Bold');

/** Runs `draw` on a new document. The margin is 0, so pages break only where `draw` adds one. */
export async function renderPdf(options: PDFKit.PDFDocumentOptions, draw: (pdf: Pdf) => void): Promise<Buffer> {
  // Loaded on first use, which keeps it out of the memory of a process that never needs it.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({ ...options, font: REGULAR_FONT_PATH, margin: 0, bufferPages: true, lang: 'en' });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

function applyStyle(pdf: Pdf, { size = 9.5, isBold = false, color = 'text' }: TextStyle): void {
  pdf
    .font(isBold ? BOLD_FONT_PATH : REGULAR_FONT_PATH)
    .fontSize(size)
    .fillColor(BRAND_COLORS[color]);
}

export function measureText(pdf: Pdf, text: string, width: number, style: TextStyle = {}): number {
  applyStyle(pdf, style);
  return Math.min(pdf.heightOfString(normalizeText(text), { width }), style.maxHeight ?? Infinity);
}

/** Returns the y coordinate below the text. */
export function drawText(pdf: Pdf, text: string, { x, y, width }: TextBox, style: TextStyle = {}): number {
  const height = measureText(pdf, text, width, style);
  pdf.text(normalizeText(text), x, y, { width, align: style.align, height: height + 1, ellipsis: true });
  return y + height;
}

export function drawRule(pdf: Pdf, { x, y, width }: TextBox, color: keyof typeof BRAND_COLORS = 'divider'): void {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.75)
    .stroke(BRAND_COLORS[color]);
}

/** The font has no glyph for a tab or a carriage return. */
function normalizeText(text: string): string {
  return text.normalize().replace(/\r\n?/g, '\n').replaceAll('\t', ' ');
}
