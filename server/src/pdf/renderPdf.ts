import { buffer } from 'node:stream/consumers';
import { BRAND_COLORS } from '../brand.js';
import { sumBy } from '../utils/money.js';
import { BASE_FONT, BASE_FONT_ASCENT, findFallbackFont } from './fonts.js';
import { layOutText } from './layOutText.js';

export type Pdf = PDFKit.PDFDocument;

interface TextStyle {
  size?: number;
  isBold?: boolean;
  color?: keyof typeof BRAND_COLORS;
  align?: 'left' | 'center' | 'right';
  /** Longer text ends in an ellipsis. */
  maxHeight?: number;
}

interface TextBox {
  x: number;
  y: number;
  width: number;
}

const DEFAULT_FONT_SIZE = 9.5;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Runs `draw` on a new document. The margin is 0, so pages break only where `draw` adds one. */
export async function renderPdf(options: PDFKit.PDFDocumentOptions, draw: (pdf: Pdf) => void): Promise<Buffer> {
  // Loaded on first use, which keeps it out of the memory of a process that never needs it.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({ ...options, font: BASE_FONT.regular, margin: 0, bufferPages: true, lang: 'en' });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

function applyStyle(pdf: Pdf, { size = DEFAULT_FONT_SIZE, isBold = false, color = 'text' }: TextStyle): void {
  pdf
    .font(isBold ? BASE_FONT.bold : BASE_FONT.regular)
    .fontSize(size)
    .fillColor(BRAND_COLORS[color]);
}

export function measureText(pdf: Pdf, text: string, width: number, style: TextStyle = {}): number {
  if (findFallbackFont(text)) {
    const { lines, lineHeight } = layOutMixedText(pdf, text, width, style);
    return lines.length * lineHeight;
  }
  applyStyle(pdf, style);
  return Math.min(pdf.heightOfString(normalizeText(text), { width }), style.maxHeight ?? Infinity);
}

/** Returns the y coordinate below the text. */
export function drawText(pdf: Pdf, text: string, { x, y, width }: TextBox, style: TextStyle = {}): number {
  if (findFallbackFont(text)) return drawMixedText(pdf, text, { x, y, width }, style);
  const height = measureText(pdf, text, width, style);
  pdf.text(normalizeText(text), x, y, { width, align: style.align, height: height + 1, ellipsis: true });
  return y + height;
}

/** Selects the font for `cluster` and returns its width. */
function measureCluster(pdf: Pdf, cluster: string, { isBold = false }: TextStyle): number {
  const font = findFallbackFont(cluster) ?? BASE_FONT;
  return pdf.font(isBold ? font.bold : font.regular).widthOfString(cluster);
}

/** Lines have the base font's height, whatever their scripts. */
function layOutMixedText(
  pdf: Pdf,
  text: string,
  width: number,
  style: TextStyle,
): { lines: string[][]; lineHeight: number } {
  applyStyle(pdf, style);
  const lineHeight = pdf.currentLineHeight(true);
  const lines = layOutText(normalizeText(text), {
    width,
    maxLineCount: Math.floor((style.maxHeight ?? Infinity) / lineHeight),
    measureCluster: cluster => measureCluster(pdf, cluster, style),
  });
  return { lines, lineHeight };
}

function drawMixedText(pdf: Pdf, text: string, box: TextBox, style: TextStyle): number {
  const { lines, lineHeight } = layOutMixedText(pdf, text, box.width, style);
  for (const [lineIndex, clusters] of lines.entries()) {
    const baseline = box.y + lineIndex * lineHeight + BASE_FONT_ASCENT * (style.size ?? DEFAULT_FONT_SIZE);
    const lineWidth = sumBy(clusters, cluster => measureCluster(pdf, cluster, style));
    let x = box.x + (box.width - lineWidth) * ALIGNMENT_FRACTIONS[style.align ?? 'left'];
    for (const cluster of clusters) {
      const clusterWidth = measureCluster(pdf, cluster, style);
      pdf.text(cluster, x, baseline, { baseline: 'alphabetic', lineBreak: false });
      x += clusterWidth;
    }
  }
  return box.y + lines.length * lineHeight;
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
