import type { Pdf } from './renderPdf.js';

const VIEW_BOX_SIZE = 64;

export function drawLogo(pdf: Pdf, x: number, y: number, size: number): void {
  pdf.save();
  pdf.translate(x, y).scale(size / VIEW_BOX_SIZE);
  pdf.roundedRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE, 18).fill('#D63C00');
  pdf.path('M19 18v28M27.7 18v28M36.3 18v28M45 18v28M13 41 51 23').lineWidth(4.5).lineCap('round').stroke('#FFFFFF');
  pdf.restore();
}
