import bwipjs from 'bwip-js';
import type { Config } from '../../config.js';
import { drawRule, drawText, renderPdf, type Pdf } from '../../pdf/renderPdf.js';
import { sumBy } from '../../utils/money.js';
import { formatAddressLines } from '../orders/formatAddressLines.js';
import type { Order } from '../orders/orders.tables.js';
import type { ShipmentDetail } from './shipments.schemas.js';

// A 4 × 6 inch thermal label, in points.
const LABEL_SIZE = [288, 432];
const CONTENT = { x: 14, width: 260 };
const HALF_WIDTH = 126;
// GS1 requires bars of at least 31.75 mm and modules of at least 0.495 mm for an SSCC.
const BARCODE = { y: 308, height: 92, moduleWidth: 1.44 };

const CAPTION_STYLE = { size: 7, isBold: true } as const;

export function renderLabel(config: Config, order: Order, shipment: ShipmentDetail): Promise<Buffer> {
  return renderPdf({ size: LABEL_SIZE, info: { Title: `Label ${shipment.labelBarcode}` } }, pdf => {
    drawText(pdf, 'FROM', { ...CONTENT, y: 10 }, CAPTION_STYLE);
    drawText(pdf, `${config.SELLER_NAME}\n${config.SELLER_ADDRESS}`, { ...CONTENT, y: 20 }, { size: 8, maxHeight: 33 });
    drawRule(pdf, { ...CONTENT, y: 54 }, 'text');
    drawRecipient(pdf, order);
    drawRule(pdf, { ...CONTENT, y: 214 }, 'text');
    drawFacts(pdf, order, shipment);
    drawRule(pdf, { ...CONTENT, y: 296 }, 'text');
    drawBarcode(pdf, shipment.labelBarcode);
  });
}

function drawRecipient(pdf: Pdf, { address, businessName, buyerName }: Order): void {
  const contact = [address.contactName ?? buyerName, address.contactPhone].filter(Boolean).join(' · ');
  const addressLines = formatAddressLines(address);
  const addressText = addressLines.join(addressLines.length > 4 ? ', ' : '\n');
  drawText(pdf, 'SHIP TO', { ...CONTENT, y: 60 }, CAPTION_STYLE);
  drawText(pdf, businessName, { ...CONTENT, y: 70 }, { size: 14, isBold: true, maxHeight: 20 });
  drawText(pdf, contact, { ...CONTENT, y: 90 }, { size: 10, maxHeight: 14 });
  drawText(pdf, addressText, { ...CONTENT, y: 106 }, { size: addressText.length > 120 ? 8 : 12, maxHeight: 82 });
  drawText(pdf, address.deliveryInstructions ?? '', { ...CONTENT, y: 188 }, { size: 8, maxHeight: 22 });
}

function drawFacts(pdf: Pdf, order: Order, shipment: ShipmentDetail): void {
  const unitCount = sumBy(shipment.lines, line => line.quantity);
  const facts = [
    ['ORDER', `${shipment.orderNumber} · package ${shipment.packageNumber}`],
    order.purchaseOrderNumber ? ['PURCHASE ORDER', order.purchaseOrderNumber] : ['UNITS', String(unitCount)],
    ['CARRIER', shipment.carrier],
    ['TRACKING CODE', shipment.trackingCode],
  ] as const;
  for (const [index, [caption, value]] of facts.entries()) {
    const box = {
      x: CONTENT.x + (index % 2) * (HALF_WIDTH + 8),
      y: 220 + Math.floor(index / 2) * 38,
      width: HALF_WIDTH,
    };
    const captionBottom = drawText(pdf, caption, box, CAPTION_STYLE);
    drawText(pdf, value, { ...box, y: captionBottom }, { size: 9, maxHeight: 25 });
  }
}

/** Draws GS1-128 as vector bars, which stay sharp at any printer resolution. */
function drawBarcode(pdf: Pdf, sscc: string): void {
  const [symbol] = bwipjs.raw({ bcid: 'gs1-128', text: `(00)${sscc}` });
  if (!symbol || !('sbs' in symbol)) throw new Error(`GS1-128 encoding returned no bars: sscc=${sscc}`);
  const widths = symbol.sbs.map(moduleCount => moduleCount * BARCODE.moduleWidth);
  let x = CONTENT.x + (CONTENT.width - sumBy(widths, width => width)) / 2;
  for (const [index, width] of widths.entries()) {
    // Bars and spaces alternate, starting with a bar.
    if (index % 2 === 0) pdf.rect(x, BARCODE.y, width, BARCODE.height);
    x += width;
  }
  pdf.fill('black');
  const textBox = { ...CONTENT, y: BARCODE.y + BARCODE.height + 4 };
  drawText(pdf, `(00) ${sscc}`, textBox, { size: 12, isBold: true, align: 'center' });
}
