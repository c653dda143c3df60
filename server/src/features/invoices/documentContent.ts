import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatMoney } from '../../utils/money.js';
import { formatAddressLines } from '../orders/formatAddressLines.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import type { Order, OrderLine } from '../orders/orders.tables.js';
import type { CreditNote, CreditNoteLine, Invoice, SellerSnapshot } from './invoices.tables.js';
import { PAYMENT_TERM_DAYS } from './issueInvoice.js';

export interface LabelledValue {
  label: string;
  value: string;
}

export interface DocumentRow {
  title: string;
  detail: string;
  /** Quantity, unit price, tax and amount. */
  figures: string[];
}

/** Every text of an invoice or credit note, formatted for print. */
export interface DocumentContent {
  title: string;
  number: string;
  issuedAt: Date;
  seller: SellerSnapshot;
  parties: { label: string; name: string; lines: string[] }[];
  facts: LabelledValue[];
  rows: DocumentRow[];
  subtotals: LabelledValue[];
  total: LabelledValue;
  notes: LabelledValue[];
}

type LineAmounts = Pick<CreditNoteLine, 'quantity' | 'subtotalCents' | 'taxCents'>;

const formatPrintDate = (date: string): string => format(parseISO(date), 'MMM d, yyyy');

function listPresentValues(values: Record<string, string | null>): LabelledValue[] {
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function describeParties(order: Order): DocumentContent['parties'] {
  const { address } = order;
  const contactLines = address.contactName ? [`Attn: ${address.contactName}`] : [];
  return [
    { label: 'Bill to', name: order.businessName, lines: [`Attn: ${order.buyerName}`, ...formatAddressLines(address)] },
    { label: 'Ship to', name: address.label, lines: [...contactLines, ...formatAddressLines(address)] },
  ];
}

function describeOrder(order: Order): Record<string, string | null> {
  return {
    Order: formatOrderNumber(order.sequenceNumber),
    'Purchase order': order.purchaseOrderNumber,
    'Cost centre': order.costCentre,
    'Approved by': order.approverName,
  };
}

function describeRow(line: OrderLine, amounts: LineAmounts, currency: string): DocumentRow {
  return {
    title: line.title,
    detail: [line.sku, line.unitLabel].filter(Boolean).join(' · '),
    figures: [
      amounts.quantity.toLocaleString('en-US'),
      formatMoney(line.unitPriceCents, currency),
      line.isTaxExempt ? 'Exempt' : formatMoney(amounts.taxCents, currency),
      formatMoney(amounts.subtotalCents, currency),
    ],
  };
}

function describeSubtotals(order: Order, amounts: Pick<Order, 'subtotalCents' | 'taxCents'>): LabelledValue[] {
  const taxLabel = `Tax (${order.address.regionCode}, ${order.taxRatePpm / 10_000}%)`;
  return [
    { label: 'Subtotal', value: formatMoney(amounts.subtotalCents, order.currency) },
    { label: taxLabel, value: formatMoney(amounts.taxCents, order.currency) },
  ];
}

function describeExemption(order: Order): string | null {
  if (!order.taxExemptionId) return null;
  return `Lines marked Exempt are covered by the customer's exemption certificate for ${order.address.regionCode}.\nCertificate reference: ${order.taxExemptionId}`;
}

export function describeInvoice(invoice: Invoice, order: Order, lines: OrderLine[]): DocumentContent {
  const isPrepaid = order.paymentKind === 'prepaid';
  const dueDate = formatPrintDate(invoice.dueDate);
  return {
    ...invoice,
    title: 'Invoice',
    parties: describeParties(order),
    facts: listPresentValues({
      'Invoice date': formatPrintDate(invoice.issueDate),
      'Due date': dueDate,
      Terms: isPrepaid ? 'Prepaid' : `Net ${PAYMENT_TERM_DAYS}`,
      ...describeOrder(order),
    }),
    rows: lines.map(line =>
      describeRow(line, { ...line, subtotalCents: line.unitPriceCents * line.quantity }, order.currency),
    ),
    subtotals: describeSubtotals(order, order),
    total: {
      label: `${isPrepaid ? 'Total paid' : 'Total due'} (${order.currency})`,
      value: formatMoney(order.totalCents, order.currency),
    },
    notes: listPresentValues({
      Payment: isPrepaid
        ? 'Paid in full from the prepaid balance. Nothing is due.'
        : `Due by ${dueDate}. ${invoice.seller.paymentInstructions} Quote ${invoice.number} as the reference.`,
      'Tax exemption': describeExemption(order),
    }),
  };
}

export function describeCreditNote(
  creditNote: CreditNote,
  invoice: Invoice,
  order: Order,
  lines: { orderLine: OrderLine; credit: CreditNoteLine }[],
): DocumentContent {
  return {
    ...creditNote,
    title: 'Credit note',
    parties: describeParties(order),
    facts: listPresentValues({
      'Credit note date': formatPrintDate(creditNote.issueDate),
      'Original invoice': invoice.number,
      'Invoice date': formatPrintDate(invoice.issueDate),
      ...describeOrder(order),
    }),
    rows: lines.map(({ orderLine, credit }) => describeRow(orderLine, credit, order.currency)),
    subtotals: describeSubtotals(order, creditNote),
    total: { label: `Total credited (${order.currency})`, value: formatMoney(creditNote.totalCents, order.currency) },
    notes: listPresentValues({
      Reason: creditNote.reason,
      Refund:
        order.paymentKind === 'prepaid'
          ? 'Returned to the prepaid balance.'
          : `Credited to the account, against invoice ${invoice.number}.`,
      'Tax exemption': describeExemption(order),
    }),
  };
}
