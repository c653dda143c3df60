import { BRAND_COLORS, LOGO } from '../brand.js';
import type { Pdf } from './renderPdf.js';

export function drawLogo(pdf: Pdf, x: number, y: number, size: number): void {
  pdf.save();
  pdf.translate(x, y).scale(size / LOGO.size);
  pdf.roundedRect(0, 0, LOGO.size, LOGO.size, LOGO.cornerRadius).fill(BRAND_COLORS.brand);
  pdf.path(LOGO.path).lineWidth(LOGO.strokeWidth).lineCap('round').stroke(BRAND_COLORS.surface);
  pdf.restore();
}
